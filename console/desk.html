<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="../assets/mark.svg" type="image/svg+xml" />
    <title>Sidelight</title>
  </head>
  <body>
    <noscript>Sidelight needs JavaScript. Switch it on and reload this page.</noscript>
    <div id="root"></div>
    <script type="module" src="/src/deskMain.jsx"></script>
  </body>
</html>
