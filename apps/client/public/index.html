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
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <meta name="theme-color" content="#f4f5f2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0f1719" media="(prefers-color-scheme: dark)" />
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
      /* A screen's heading takes the focus only to be read out. */
      h1:focus {
        outline: 0;
      }
      /* Zoomed so far that the bars would leave no room between them, the whole page scrolls. */
      @media (max-height: 300px) and (pointer: fine) {
        body {
          overflow-y: auto;
        }
        #root {
          height: 480px;
        }
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
        }
      }
      /* The system drops every fill, so edges say what is a button and what is chosen. */
      @media (forced-colors: active) {
        button {
          border: 1px solid !important;
        }
        :is([role='radio'], [role='checkbox'])[aria-checked='true'],
        [aria-current]:not([aria-current='false']) {
          border: 3px solid Highlight !important;
        }
        svg[stroke],
        svg[stroke] * {
          stroke: CanvasText;
        }
        [role='progressbar'][aria-valuenow] > * {
          background: Highlight !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>IEP Tracker needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
