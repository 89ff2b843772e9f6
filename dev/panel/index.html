<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Toeboard in development</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/dev/panel.css" />
    <script src="/dev/panel.js" defer></script>
  </head>
  <body>
    <main></main>
  </body>
</html>
