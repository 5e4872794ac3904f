{% extends "base.html" %}

{% block title %}Terms of use{% endblock %}

{% block main %}
<main class="prose">
    <h1>Terms of use</h1>
    <p>Warhost is a companion app made by a fan for other players. By using it you agree to these terms.</p>

    <h2>Unofficial</h2>
    <p>Warhost isn’t affiliated with or endorsed by Games Workshop. Warhammer, Age of Sigmar and the associated names belong to their owners. Rules data can be wrong or out of date, so the official publications and your event’s organiser have the last word.</p>

    <h2>Premium</h2>
    <ul>
        <li>The rules, list builder, game tracker, calculator and sync are <strong>always free.</strong> Premium adds the collection, statistics, and list import and sharing.</li>
        <li>Premium is billed by the App Store or Google Play at the price shown before you subscribe. It <strong>renews monthly</strong> until you cancel in your store account, at least 24 hours before the renewal date.</li>
        <li>Refunds are handled by your store. Deleting the app or your account doesn’t cancel a subscription.</li>
        <li>When Premium ends, your collection stays readable.</li>
    </ul>

    <h2>Your content</h2>
    <p>Your lists, games and photos are yours. You allow us to store them for you, and to show a list to anyone who has its web link. Don’t upload or share anything unlawful or abusive, or anything that you have no right to share. We may remove such content and close accounts that abuse the service.</p>

    <h2>Availability</h2>
    <p>Warhost is provided as it is, and its online features may change or stop. As far as the law allows, we aren’t liable for losses that come from using it. Your statutory rights aren’t affected.</p>

    <h2>Contact</h2>
    <p>To ask a question or report a shared list, write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>. See also <a href="/privacy">how we handle your data</a>.</p>
</main>
{% endblock %}
