<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex, nofollow" />
    <!-- Or a phone offers to dial a booking number. -->
    <meta name="format-detection" content="telephone=no" />
    <meta name="description" content="Photos of a shipment, shared with you" />
    <title>Stowshot</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
  </head>
  <body>
    <div id="root"></div>
    <noscript>This page needs JavaScript.</noscript>
    <script type="module" src="/sharedPage/main.tsx"></script>
  </body>
</html>
