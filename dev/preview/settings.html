<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>App settings</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <main class="message">
      A tablet opens Android's settings for Sidelight here. In this browser,
      allow the camera or the microphone from the icon beside the address.
    </main>
  </body>
</html>
