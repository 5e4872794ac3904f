{% extends "base.html" %}

{% block title %}{{ list.title }}{% endblock %}

{% block head %}
    <meta name="robots" content="noindex">
    <link rel="stylesheet" href="/assets/shared-list.css">
{%- endblock %}

{% block header %}
<header class="banner">
    <svg aria-hidden="true">
        <pattern id="diamonds" width="26" height="36" patternUnits="userSpaceOnUse">
            <path d="M13 0L26 18L13 36L0 18Z" opacity="0.09"/>
        </pattern>
        <rect width="100%" height="100%" fill="{{ color }}"/>
        <rect width="100%" height="100%" fill="url(#diamonds)"/>
    </svg>
    <div class="banner-content">
        <h1 dir="auto">{{ list.title }}</h1>
        {%- if let Some(faction_name) = layout.faction_name %}
        <p>{{ faction_name }}</p>
        {%- endif %}
    </div>
</header>
{% endblock %}

{% block main %}
<main>
    {%- if let Some(points) = layout.points %}
    <div class="points{% if points.total > points.limit %} over-limit{% endif %}">
        <p><strong>{{ points.total }}</strong> / {{ points.limit }} pts</p>
        {%- if points.total > points.limit %}
        <span class="badge">{{ points.total - points.limit }} over</span>
        {%- endif %}
        <progress value="{{ points.total }}" max="{{ points.limit }}" aria-hidden="true"></progress>
    </div>
    {%- endif %}

    {%- if !layout.tags.is_empty() %}
    <ul class="badges">
        {%- for tag in layout.tags %}
        <li class="badge highlighted">{{ tag }}</li>
        {%- endfor %}
    </ul>
    {%- endif %}

    {%- if !layout.details.is_empty() %}
    <dl class="card">
        {%- for (label, value) in layout.details %}
        <div><dt>{{ label }}</dt><dd>{{ value }}</dd></div>
        {%- endfor %}
    </dl>
    {%- endif %}

    {%- for section in layout.sections %}
    <section{% if section.is_regiment() %} class="regiment"{% endif %}>
        <header>
            <h2>{{ section.heading }}</h2>
            {%- if section.sum_points() > 0 %}
            <p><strong>{{ section.sum_points() }}</strong> pts</p>
            {%- endif %}
        </header>
        <ul class="card">
            {%- for unit in section.units %}
            <li class="unit">
                <div>
                    <h3>{{ unit.name }}</h3>
                    {%- if !unit.bullets.is_empty() %}
                    <ul class="badges">
                        {%- for bullet in unit.bullets %}
                        <li class="badge{% if *bullet == "General" %} highlighted{% endif %}" dir="auto">{{ bullet }}</li>
                        {%- endfor %}
                    </ul>
                    {%- endif %}
                </div>
                {%- if let Some(points) = unit.points %}
                <strong>{{ points }}</strong>
                {%- endif %}
            </li>
            {%- endfor %}
        </ul>
    </section>
    {%- endfor %}

    <p class="brand"><img src="/assets/logo.svg" alt="" width="28" height="28">Warhost</p>
    <p class="hint">Shared on {{ list.updated_at.format("%-d %b %Y") }}</p>
</main>
{% endblock %}
