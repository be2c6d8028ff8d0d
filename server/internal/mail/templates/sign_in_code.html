<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Awning sign-in code</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #faf7f2">
    <div
      style="
        max-width: 400px;
        margin: 0 auto;
        overflow: hidden;
        background: #ffffff;
        border-radius: 16px;
        color: #23253a;
        font-family:
          -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
        font-size: 16px;
        line-height: 24px;
      ">
      <!-- The awning is a table, because mail clients block SVG and remote images. -->
      <table role="presentation" width="100%" cellpadding="0" cellspacing="0">
        <tr>
          {{range 4}}
          <td
            style="
              height: 44px;
              background: #ffb048;
              border-radius: 0 0 24px 24px;
            "></td>
          <td style="background: #ffebcb; border-radius: 0 0 24px 24px"></td>
          {{end}}
          <td style="background: #ffb048; border-radius: 0 0 24px 24px"></td>
        </tr>
      </table>
      <div style="padding: 28px 24px; text-align: center">
        <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">
          Sign in to Awning
        </h1>
        <p style="margin: 0">
          Enter this code in the app within {{.LifetimeMinutes}} minutes.
          It&nbsp;works&nbsp;once.
        </p>
        <p
          style="
            margin: 24px 0;
            padding: 18px 0 18px 8px;
            background: #ffebcb;
            border-radius: 12px;
            font-size: 34px;
            font-weight: 700;
            line-height: 40px;
            letter-spacing: 8px;
          ">
          {{.Code}}
        </p>
        <p
          style="margin: 0; color: #5e6076; font-size: 14px; line-height: 20px">
          If you didn't ask for this code, you can ignore this e-mail.
        </p>
      </div>
    </div>
  </body>
</html>
