<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="no-referrer" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f8fafc;
      }
      #root {
        display: flex;
      }
      /* Shown until the script has loaded and rendered. */
      #root:empty {
        flex-direction: column;
        align-items: center;
        justify-content: center;
        gap: 16px;
        color: #0077b6;
      }
      #root:empty::before {
        content: 'Tappet';
        font:
          700 32px system-ui,
          sans-serif;
      }
      #root:empty::after {
        content: '';
        width: 64px;
        height: 4px;
        border-radius: 2px;
        background: currentColor;
      }
      @media (prefers-reduced-motion: no-preference) {
        #root:empty::after {
          animation: pulse 0.7s ease-in-out infinite alternate;
        }
      }
      @keyframes pulse {
        from {
          transform: scaleX(0.2);
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1220;
        }
        #root:empty {
          color: #7dd3fc;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Tappet needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
