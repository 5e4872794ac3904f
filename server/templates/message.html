{% extends "base.html" %}
{% import "emblem.html" as parts %}

{% block title %}{{ title }}{% endblock %}

{% block main %}
<main class="dialog">
    {{ parts::emblem(icon, "accent") }}
    <h1>{{ title }}</h1>
    <p>{{ detail }}</p>
    {%- if let Some(action) = action %}
    <a class="button" href="{{ action.path }}">{{ action.label }}</a>
    {%- endif %}
</main>
{% endblock %}
