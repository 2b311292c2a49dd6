<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#0057ff" />
    <title>Bottle</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        position: fixed;
        inset: 0;
        margin: 0;
        overflow: hidden;
        background: #0057ff;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Bottle needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
