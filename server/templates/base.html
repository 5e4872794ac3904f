<!doctype html>
<html lang="en">
<head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark light">
    <title>{% block title %}{% endblock %} · Warhost</title>
    <link rel="icon" href="/assets/logo.svg">
    <link rel="stylesheet" href="/assets/theme.css">
    <link rel="stylesheet" href="/assets/site.css">
    {%- block head %}{% endblock %}
</head>
<body>
    {%- block header %}
    <header class="brand"><img src="/assets/logo.svg" alt="" width="28" height="28">Warhost</header>
    {%- endblock %}
    {% block main %}{% endblock %}
    <footer>
        <div class="divider" aria-hidden="true"></div>
        <p>Warhost is an unofficial fan creation, not affiliated with Games Workshop.</p>
        <nav aria-label="Legal">
            <a href="/privacy">Privacy</a>
            <a href="/terms">Terms</a>
            <a href="/delete-account">Delete account</a>
        </nav>
    </footer>
</body>
</html>
