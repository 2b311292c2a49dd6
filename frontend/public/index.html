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
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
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
