<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Your Awning sign-in code</title>
  </head>
  <body
    style="
      margin: 0;
      padding: 24px 16px;
      background: #faf7f2;
      color: #23253a;
      font:
        16px/24px -apple-system,
        'Segoe UI',
        Roboto,
        Helvetica,
        Arial,
        sans-serif;
    ">
    <div
      style="
        max-width: 400px;
        margin: 0 auto;
        padding: 28px;
        background: #ffffff;
        border-top: 8px solid #ffb048;
        border-radius: 16px;
      ">
      <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px">
        Sign in to Awning
      </h1>
      <p style="margin: 0">
        Enter this code in the app within {{.LifetimeMinutes}} minutes. It works
        once.
      </p>
      <p
        style="
          margin: 24px 0;
          padding: 18px 0;
          background: #ffebcb;
          border-radius: 12px;
          font-size: 34px;
          font-weight: 700;
          line-height: 40px;
          letter-spacing: 8px;
          text-align: center;
        ">
        {{.Code}}
      </p>
      <p style="margin: 0; color: #5e6076; font-size: 14px; line-height: 20px">
        If you didn't ask for this code, you can ignore this e-mail.
      </p>
    </div>
  </body>
</html>
