{% extends "base.html" %}
{% import "emblem.html" as parts %}

{% block title %}Delete your account{% endblock %}

{% block main %}
<main class="dialog">
    {{ parts::emblem("trash", "danger") }}
    <h1>Delete your account</h1>
    <p>This erases your account with its lists, games, collection, photos and web links. We’ll email you a link to confirm.</p>
    <form method="post" action="/delete-account">
        <label for="email">Email</label>
        <input id="email" name="email" type="email" value="{{ email }}" autocomplete="email" autocapitalize="none" maxlength="254" required
            {%- if error_message.is_some() %} aria-invalid="true" aria-describedby="email-error"{% endif %}>
        {%- if let Some(error_message) = error_message %}
        <p class="field-error" id="email-error" role="alert">{{ error_message }}</p>
        {%- endif %}
        <button class="button">Email me a link</button>
    </form>
    {% include "subscription_notice.html" %}
</main>
{% endblock %}
