<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kavli dev desk</title>
    <link rel="icon" href="/icon.png" />
    <link rel="stylesheet" href="/theme.css" />
    <link rel="stylesheet" href="/base.css" />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/panels.css" />
    <script type="module" src="/main.js"></script>
  </head>
  <body>
    <aside class="phone" aria-label="The app">
      <iframe
        id="app-frame"
        title="Kavli"
        allow="camera; geolocation; screen-wake-lock"
        hidden
      ></iframe>
      <p id="app-placeholder" role="status"></p>
    </aside>

    <main>
      <header>
        <img src="/icon.png" alt="" width="40" height="40" />
        <h1>Kavli <span>dev desk</span></h1>
        <p id="server-error" role="alert" hidden>The dev server has stopped. Run npm run dev.</p>
        <fieldset id="connection" class="segments">
          <legend>App's connection</legend>
          <label><input type="radio" name="connection" value="online" />Online</label>
          <label><input type="radio" name="connection" value="offline" />Offline</label>
          <label><input type="radio" name="connection" value="hanging" />Hanging</label>
        </fieldset>
      </header>

      <div class="column">
        <section class="card" aria-labelledby="guide-title">
          <h2 id="guide-title">Your first ticket</h2>
          <ol class="steps">
            <li>
              <span>Sign in with any Israeli mobile number</span><span id="sample-phone"></span>
            </li>
            <li><span>Type the code that arrives in the inbox below</span></li>
            <li><span>Fill in the profile with a valid ID</span><span id="sample-id"></span></li>
            <li><span>Add a test card, then open any sticker in the app</span></li>
          </ol>
        </section>

        <section class="card" aria-labelledby="inbox-title">
          <div class="row">
            <h2 id="inbox-title">Inbox</h2>
            <fieldset id="channels" class="segments" aria-label="Channel">
              <label
                ><input type="radio" name="channel" value="sms" checked />SMS <b id="sms-count"></b
              ></label>
              <label
                ><input type="radio" name="channel" value="push" />Push <b id="push-count"></b
              ></label>
              <label
                ><input type="radio" name="channel" value="mail" />Mail <b id="mail-count"></b
              ></label>
            </fieldset>
          </div>
          <ul id="messages" class="list" tabindex="0" aria-label="Messages"></ul>
        </section>

        <section class="card" aria-labelledby="riders-title">
          <h2 id="riders-title">Test riders</h2>
          <ul id="riders" class="list"></ul>
        </section>
      </div>

      <div class="column">
        <section class="card" aria-labelledby="stickers-title">
          <h2 id="stickers-title">Stickers</h2>
          <form id="sticker-form" class="row" role="search">
            <input
              type="search"
              name="q"
              maxlength="100"
              placeholder="Line, stop or code"
              aria-label="Line, stop or code"
            />
            <select name="mode" aria-label="Mode">
              <option value="">All modes</option>
            </select>
          </form>
          <ul id="stickers" class="list"></ul>
        </section>

        <section class="card" aria-labelledby="inspector-title">
          <div class="row">
            <h2 id="inspector-title">Inspector</h2>
            <button id="inspect-screen" class="primary">Inspect the ticket on screen</button>
          </div>
          <form id="inspection-form" class="row">
            <input
              name="code"
              required
              autocomplete="off"
              placeholder="Or paste a ticket's code"
              aria-label="Inspection code"
            />
            <button>Check</button>
          </form>
          <div id="inspection-result" role="status"></div>
        </section>

        <section class="card" aria-labelledby="clock-title">
          <div class="row">
            <h2 id="clock-title">Time in Israel</h2>
            <time id="clock"></time>
          </div>
          <div id="clock-shortcuts" class="buttons"></div>
          <form id="clock-form" class="row">
            <input type="datetime-local" name="now" required aria-label="New time" />
            <button>Move forward</button>
          </form>
        </section>

        <section class="card" aria-labelledby="ledger-title">
          <h2 id="ledger-title">Gateway ledger</h2>
          <ul id="ledger" class="list" tabindex="0" aria-label="Transactions"></ul>
        </section>
      </div>

      <p id="toast" role="status"></p>
      <dialog id="sticker-dialog" aria-label="Sticker" closedby="any">
        <img id="sticker-image" alt="" width="360" height="360" />
        <p id="sticker-code"></p>
        <form method="dialog"><button>Close</button></form>
      </dialog>
    </main>
  </body>
</html>
