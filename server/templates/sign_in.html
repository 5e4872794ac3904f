{% extends "base.html" %}
{% import "emblem.html" as parts %}

{% block title %}Sign in{% endblock %}

{% block head %}
    <meta name="robots" content="noindex">
    <script type="module" src="/assets/mailed-link.js"></script>
{%- endblock %}

{% block main %}
<main class="dialog">
    {{ parts::emblem("log-in", "accent") }}
    <h1>Your warhost awaits</h1>
    <p>Finish signing in on the phone where you asked for this link.</p>
    <a class="button" id="link-action" data-app-link-base="{{ app_link_base }}" hidden>Open Warhost</a>
    {% include "link_errors.html" %}
    <p class="hint">Reading this on a computer? Open the email on your phone instead.</p>
</main>
{% endblock %}
