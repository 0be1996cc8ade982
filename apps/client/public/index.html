<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f4f5f2, #0f1719);
      }
      #root {
        display: flex;
      }
      :where(:focus-visible) {
        outline: 2px solid light-dark(#0b6b6b, #6fd0c8);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>IEP Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
