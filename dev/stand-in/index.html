<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Stowshot</title>
  <link rel="icon" href="/favicon.svg" />
  <div id="root"></div>
  <script type="module" src="/main.tsx"></script>
</html>
