<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="description" content="Save a web article and hear it in a natural voice, at exactly your speed." />
    <meta name="theme-color" content="" />
    <title>Earmark</title>
    <script>
      // Paints the saved theme before the app has loaded. src/theme/dressPlatform.web.ts then takes over.
      {
        const choice = /"theme":"(\w+)"/.exec(localStorage.getItem('earmark.preferences'))?.[1] ?? 'system';
        const dark = choice === 'system' ? matchMedia('(prefers-color-scheme: dark)').matches : choice === 'dark';
        document.documentElement.style.colorScheme = dark ? 'dark' : 'light';
        document.documentElement.style.setProperty('--paper', dark ? '#181410' : '#FBF7EF');
      }
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: var(--paper);
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      ::selection {
        background: var(--accent);
        color: var(--ink-inverse);
      }
      :where(:focus-visible) {
        outline: 2px solid var(--accent);
      }
      [tabindex='-1'] {
        outline: none;
      }
      [role='slider'] {
        touch-action: none;
      }
    </style>
  </head>
  <body>
    <noscript>Earmark needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
