<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#FFFFFF" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#141516" media="(prefers-color-scheme: dark)" />
    <title>Kesedar</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      html.dark {
        color-scheme: dark;
      }
      #root {
        display: flex;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      /* React Native's defaults, for the plain elements that stand in for its View and Text. */
      :where(.view) {
        position: relative;
        z-index: 0;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-width: 0;
        min-height: 0;
      }
      :where(.words) {
        position: relative;
      }
      :where(.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        max-width: 100%;
        overflow: clip;
      }
    </style>
  </head>
  <body>
    <noscript>Kesedar için JavaScript gerekir. Kesedar needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
