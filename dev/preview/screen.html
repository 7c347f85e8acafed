<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sidelight</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="./screen.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./screen.jsx"></script>
  </body>
</html>
