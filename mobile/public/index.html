<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Jobsite</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #181818;
      }
      #root {
        display: flex;
      }
      svg {
        flex-shrink: 0;
      }
    </style>
    <script src="/app/register-sw.js" defer></script>
  </head>
  <body>
    <noscript>Jobsite needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
