{% extends "legal/layout.html" %}
{% block title %}Privacy Policy{% endblock %}
{% block content %}
<p class="subtitle">What Polyvane stores, why, and for how long.</p>
<section>
  <h2>In short</h2>
  <p>We do not store your email address, your name or your payment details. We use no trackers or ad networks, and we do not sell your data. You can browse without an account.</p>
</section>
<section>
  <h2>Stored with your account</h2>
  <p>We keep these until you delete the account:</p>
  <ul>
    <li><strong>Account id.</strong> A one-way code calculated from your email address with a secret key, and the time the account was created.</li>
    <li><strong>Settings.</strong> Your notification switches, and when you accepted the disclaimer.</li>
    <li><strong>Watchlist.</strong> The assets you star, their order, their alert switches and the rating each last had.</li>
    <li><strong>Alerts.</strong> Your inbox, and which alerts you have read.</li>
    <li><strong>Purchase id.</strong> A random id that ties a store purchase to your account.</li>
  </ul>
</section>
<section>
  <h2>Stored for a limited time</h2>
  <ul>
    <li><strong>Sign-in attempts,</strong> for about an hour: one-way codes of your email address, your IP address and the sign-in code, with the time and the number of wrong tries. They let us limit abuse.</li>
    <li><strong>Sessions,</strong> until you sign out or for {{ session_days }} days: a random id for each signed-in phone.</li>
    <li><strong>Push token,</strong> until that session ends: the address of your phone for notifications, whether it runs iOS or Android, and when it last registered. A notification waits up to 24 hours for delivery.</li>
  </ul>
</section>
<section>
  <h2>If you subscribe</h2>
  <p>We store which store you used, its reference for the purchase, the plan, its dates and whether it renews. After you delete your account this record remains with no link to you, so that the subscription can be restored.</p>
</section>
<section>
  <h2>Who else handles data</h2>
  <ul>
    <li>Our email provider receives your address in order to deliver the sign-in code.</li>
    <li>Apple or Google delivers your notifications, and so receives your push token and their text.</li>
    <li>Apple or Google takes your payment, and receives the random purchase id.</li>
  </ul>
  <p>The AI models receive prices and volumes, and nothing about you. We do not record your searches, and these pages set no cookies.</p>
</section>
<section>
  <h2>On your phone</h2>
  <p>The app keeps your session, recently viewed assets and a copy of what you have seen, for use offline. Signing out clears them.</p>
</section>
<section>
  <h2>Deleting your data</h2>
  <p>You can <a href="account-deletion">delete your account</a> in the app. It takes effect at once.</p>
</section>
{% endblock %}
