{% set tone, text = {
  "invalid_address": ("negative", "Enter an email address like name@example.com."),
  "refused_address": ("negative", "We can’t deliver email to this address. Check it for typos."),
  "incomplete_code": ("negative", "Enter the %d digits from the email." % code_length),
  "wrong_code": ("negative", "That code isn’t right. Check the newest email and try again."),
  "expired_code": ("warning", "This code has expired or was already used. We can send you a new one."),
  "too_many_tries": ("warning", "Too many wrong tries, so this code no longer works. We can send you a new one."),
  "too_many_mails": ("warning", "Too many codes were requested. You can ask for another in %d %s."
    % (notice.wait_minutes, "minute" if notice.wait_minutes == 1 else "minutes")),
  "mail_unavailable": ("warning", "We couldn’t send the email just now. Please try again in a moment."),
  "resent": ("positive", "We sent a new code. The earlier one no longer works."),
}[notice.name] %}
<p id="notice" class="notice {{ tone }}" role="alert">
  <svg viewBox="0 0 20 20" fill="none" stroke="currentColor" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
    <circle cx="10" cy="10" r="8.5"/>
    <path d="{{ 'M6.5 10.3l2.4 2.4l4.6-5' if tone == 'positive' else 'M10 6v4.5M10 14v.01' }}"/>
  </svg>
  {{ text }}
</p>
