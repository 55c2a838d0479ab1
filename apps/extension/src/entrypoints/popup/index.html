<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Save to Earmark</title>
    <link rel="stylesheet" href="../../popup/theme.css" />
    <link rel="stylesheet" href="../../popup/popup.css" />
    <script type="module" src="./main.ts"></script>
  </head>
  <body>
    <header><img src="/icon/96.png" alt="" width="24" height="24" />Earmark</header>
    <main>
      <form id="email-step" novalidate hidden>
        <h1>Sign in to save articles</h1>
        <p>Use the address of your account in the Earmark app. We'll send you a code.</p>
        <label for="email">E-mail address</label>
        <input id="email" type="email" autocomplete="email" aria-describedby="email-error" />
        <details>
          <summary>Server</summary>
          <input id="server" type="url" aria-label="Server address" spellcheck="false" />
        </details>
        <p id="email-error" role="alert"></p>
        <button>Send code</button>
      </form>

      <form id="code-step" novalidate hidden>
        <h1>Check your e-mail</h1>
        <p id="code-hint"></p>
        <label for="code">Code</label>
        <input id="code" inputmode="numeric" autocomplete="one-time-code" aria-describedby="code-error" />
        <p id="code-error" role="alert"></p>
        <button>Sign in</button>
        <button id="start-again" type="button" class="plain">Get a new code</button>
      </form>

      <section id="report" hidden>
        <div role="status">
          <svg viewBox="0 0 24 24" aria-hidden="true"><path id="report-icon" /></svg>
          <h1 id="report-title"></h1>
          <p id="report-detail" dir="auto"></p>
        </div>
        <button id="report-action"></button>
        <footer>
          <span id="account"></span>
          <button id="sign-out" class="plain">Sign out</button>
        </footer>
      </section>
    </main>
  </body>
</html>
