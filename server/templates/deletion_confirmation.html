{% extends "base.html" %}
{% import "emblem.html" as parts %}

{% block title %}Delete all your data?{% endblock %}

{% block head %}
    <meta name="robots" content="noindex">
    <script type="module" src="/assets/mailed-link.js"></script>
{%- endblock %}

{% block main %}
<main class="dialog">
    {{ parts::emblem("trash", "danger") }}
    <h1>Delete all your data?</h1>
    <p>You’ll be signed out everywhere. Your account, lists, games, collection and photos are erased within 30 days. This can’t be undone.</p>
    {% include "subscription_notice.html" %}
    <form id="link-action" method="post" action="/delete-account/confirm" hidden>
        <input name="token" type="hidden">
        <button class="button danger">Delete my data</button>
    </form>
    {% include "link_errors.html" %}
    <p class="hint">To keep your data, just close this page.</p>
</main>
{% endblock %}
