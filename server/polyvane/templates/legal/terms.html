{% extends "legal/layout.html" %}
{% block title %}Terms of Use{% endblock %}
{% block content %}
<p class="subtitle">By using Polyvane you agree to these terms.</p>
<section>
  <h2>Not investment advice</h2>
  <p>Everything in Polyvane is for information only. It is not investment advice, or an offer to buy or sell anything. Your decisions are your own, and you can lose money.</p>
  <p>Ratings come from AI models that see only past prices and volumes. They know nothing of the news or of your situation, and they can be wrong.</p>
</section>
<section>
  <h2>Data and alerts</h2>
  <p>Prices are daily closes from exchanges and data providers, not live quotes. Prices, ratings and alerts can be late, incomplete or missing, so do not rely on them to time a trade.</p>
</section>
<section>
  <h2>Your account</h2>
  <p>You sign in with a code sent to your email address, so anyone who can read that inbox can use your account. You can <a href="account-deletion">delete the account</a> at any time.</p>
</section>
<section>
  <h2>Polyvane Plus</h2>
  <ul>
    <li>Polyvane works without a subscription. Plus removes ads, allows a longer watchlist, and unlocks every model’s reasoning and the index history.</li>
    <li>The App Store or Google Play charges you the price shown before you confirm, monthly or yearly.</li>
    <li>The subscription renews automatically until you cancel it in that store, at least 24 hours before the period ends. You keep Plus until the end of the period you paid for.</li>
    <li>Refunds are handled by the store, and a refund ends Plus.</li>
    <li>A subscription belongs to one Polyvane account at a time. Deleting the account or the app does not cancel it.</li>
  </ul>
</section>
<section>
  <h2>Fair use</h2>
  <p>Polyvane is for your personal use. Do not resell its content, collect it in bulk, or interfere with the service.</p>
</section>
<section>
  <h2>Liability and changes</h2>
  <p>Polyvane is provided as it is. As far as the law allows, we are not liable for losses that follow from using it or from its being unavailable. Nothing here limits your rights as a consumer.</p>
  <p>Markets, models and features can change. This page always shows the current terms.</p>
</section>
{% endblock %}
