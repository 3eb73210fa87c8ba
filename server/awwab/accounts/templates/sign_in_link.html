<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta name="color-scheme" content="light dark" />
    <title>Sign in</title>
    <link rel="icon" href="data:," />
    <style>
      body { display: grid; place-items: center; min-height: 100vh; margin: 0; font: 1.0625rem/1.5 system-ui, sans-serif; text-align: center; }
      main { max-width: 22rem; padding: 1.5rem; }
      h1 { margin: 0 0 1.5rem; font-size: 1.625rem; }
      a { display: block; margin-bottom: 2rem; padding: 0.875rem; border-radius: 1rem; background: CanvasText; color: Canvas; font-weight: 600; text-decoration: none; }
      a:active { opacity: 0.8; }
      output { font: 600 2rem ui-monospace, monospace; letter-spacing: 0.2em; user-select: all; }
    </style>
  </head>
  <body>
    <main>
      <h1>Finish signing in</h1>
      <p id="instructions">Open the app and type the code from your email.</p>
      <div id="actions" hidden>
        <a id="app-link">Open the app</a>
        <p>Is the app on another device? Type this code there.</p>
        <output id="code"></output>
      </div>
    </main>
    <script>
      const parameters = new URLSearchParams(location.hash.slice(1));
      if (/^\d+$/.test(parameters.get('code'))) {
        document.getElementById('app-link').href = `awwab://sign-in?${parameters}`;
        document.getElementById('code').textContent = parameters.get('code');
        document.getElementById('actions').hidden = false;
        document.getElementById('instructions').hidden = true;
      }
    </script>
  </body>
</html>
