{% extends "legal/layout.html" %}
{% block title %}Delete your account{% endblock %}
{% block content %}
<p class="subtitle">Deletion cannot be undone.</p>
<section>
  <h2>In the Polyvane app</h2>
  <ol>
    <li>Sign in with the account’s email address.</li>
    <li>Open <strong>Settings</strong>.</li>
    <li>Tap <strong>Delete account</strong> and confirm. It takes effect at once.</li>
  </ol>
</section>
<section>
  <h2>Without the app</h2>
  <p>Email <a href="mailto:{{ contact_address }}?subject=Delete%20my%20Polyvane%20account">{{ contact_address }}</a> from the address you sign in with, and ask us to delete the account. We will reply to that address to confirm that the request is yours.</p>
</section>
<section>
  <h2>Cancel Polyvane Plus first</h2>
  <p>Deleting your account does not cancel a subscription. Cancel it in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or on <a href="https://play.google.com/store/account/subscriptions">Google Play</a>. If you keep it, you can restore it to a new account.</p>
</section>
<section>
  <h2>What is deleted</h2>
  <p>Your account id, settings, watchlist, alerts, sessions and push tokens.</p>
  <p>A record of recent sign-in attempts remains for about an hour. The store’s reference for a subscription remains, with no link to you.</p>
</section>
{% endblock %}
