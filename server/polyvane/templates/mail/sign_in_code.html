{# Mail clients support little beyond tables and inline styles. #}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>Your Polyvane sign-in code</title>
  </head>
  <body style="margin: 0; background: #0B1220">
    <table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#0B1220">
      <tr>
        <td align="center" style="padding: 40px 16px; font-family: Inter, -apple-system, 'Segoe UI', Roboto, Arial, sans-serif">
          <div style="max-width: 400px">
            <img src="cid:{{ logo_id }}" width="64" height="64" alt="Polyvane">
            <h1 style="margin: 16px 0 8px; color: #F8FAFC; font-size: 26px; font-weight: 800">Your sign-in code</h1>
            <p style="margin: 0 0 24px; color: #94A3B8; font-size: 15px; line-height: 22px">Enter it on the Polyvane sign-in page.</p>
            <p style="margin: 0 0 24px; padding: 20px 0 20px 8px; border: 1px solid #243149; border-radius: 14px; background: #111A2C; color: #38BDF8; font-size: 36px; font-weight: 800; letter-spacing: 8px">{{ code }}</p>
            <p style="margin: 0 0 12px; color: #CBD5E1; font-size: 15px; line-height: 22px">It works once and expires in {{ lifetime_minutes }} minutes.<br>Never share it with anyone.</p>
            <p style="margin: 0; color: #94A3B8; font-size: 13px; line-height: 19px">If you did not ask for this code, you can ignore this email.</p>
          </div>
        </td>
      </tr>
    </table>
  </body>
</html>
