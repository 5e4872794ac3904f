{% extends "base.html" %}

{% block title %}Privacy{% endblock %}

{% block main %}
<main class="prose">
    <h1>Privacy</h1>
    <p>Warhost has no adverts, analytics or tracking, and your data is never sold. These pages set no cookies.</p>

    <h2>Without an account</h2>
    <p>Your lists, games and collection stay on your phone. The app contacts our server only to check for newer rules.</p>

    <h2>With an account</h2>
    <p>To sign you in and keep your devices in sync, our server stores:</p>
    <ul>
        <li><strong>Your email address</strong> and, if you set a password, a one-way hash of it.</li>
        <li><strong>Your lists, games and collection,</strong> including the opponent names and notes that you type.</li>
        <li><strong>Collection photos.</strong> No other player can open them.</li>
        <li><strong>Your subscription’s reference and expiry date.</strong> We never see your payment details.</li>
    </ul>
    <p>To limit abuse, we also keep a short-lived count of sign-in attempts from your network address.</p>

    <h2>Who else sees it</h2>
    <ul>
        <li>Anyone with a <strong>web link</strong> that you create can read that list, until you turn the link off.</li>
        <li><strong>Apple or Google</strong> confirms your subscription when we send them its reference.</li>
        <li>The companies that <strong>host the server and deliver our email</strong> process data on our behalf. We only email you links to sign in, confirm your address or delete your account.</li>
    </ul>

    <h2>Deleting your data</h2>
    <p>Choose <strong>Delete my data</strong> under More in the app, or <a href="/delete-account">ask on the web</a>. You’re signed out and your web links stop working at once. Everything else is erased within 30 days. Until you ask, we keep your data so that it’s there when you come back.</p>

    <h2>Contact</h2>
    <p>For a copy of your data, a correction or any question, write to <a href="mailto:{{ contact_email }}">{{ contact_email }}</a>.</p>
</main>
{% endblock %}
