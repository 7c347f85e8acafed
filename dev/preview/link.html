<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Back to Sidelight</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <main class="message">Back to the tablet. You can close this window.</main>
    <script type="module">
      import { sendLink } from './device/browser.js';

      sendLink(decodeURIComponent(location.hash.slice(1)));
      window.close();
    </script>
  </body>
</html>
