<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sidelight tablet preview</title>
    <link rel="icon" href="/mark.svg" />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <main id="wall">
      <div id="tablet">
        <iframe title="Tablet screen" allow="camera; microphone"></iframe>
      </div>
    </main>
    <aside>
      <h1>Tablet preview</h1>
      <section>
        <h2>Pair it</h2>
        <p>Type an address into the tablet, then sign in as an admin.</p>
        <button id="phone" hidden>Scan the sign-in code as a phone</button>
        <dl id="tenants"></dl>
        <dl id="logins"></dl>
      </section>
      <section>
        <h2>Network</h2>
        <label class="row">
          <input id="network" type="checkbox" role="switch" /> Connected
        </label>
      </section>
      <section>
        <h2>Clock</h2>
        <p id="clock"></p>
        <div class="row">
          <button data-minutes="1">+1 min</button>
          <button data-minutes="10">+10 min</button>
          <button data-minutes="60">+1 h</button>
          <button id="reset-clock">Reset</button>
        </div>
      </section>
      <section>
        <h2>Voice</h2>
        <form id="voice">
          <label for="phrase">A phrase to hear in place of your voice</label>
          <div class="row">
            <input id="phrase" placeholder="book for 30 minutes" />
            <button>Set</button>
          </div>
        </form>
      </section>
      <section>
        <h2>Device</h2>
        <div class="row">
          <select id="size" aria-label="Screen size">
            <option>960×600</option>
            <option selected>1280×800</option>
            <option>1920×1200</option>
          </select>
          <button id="restart">Restart</button>
        </div>
        <p><a id="another" target="_blank">Open another tablet</a></p>
      </section>
      <p id="status" role="status"></p>
    </aside>
    <script type="module" src="./frame.js"></script>
  </body>
</html>
