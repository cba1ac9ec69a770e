<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="description" content="Photo evidence of every shipment" />
    <title>Stowshot</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/maskable.png" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>Stowshot needs JavaScript.</noscript>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
