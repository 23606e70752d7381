<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Sign in to Evenpace</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="page.css" />
    <script type="module" src="page.js"></script>
  </head>
  <body>
    <main>
      <p class="brand">Evenpace</p>
      <h1>Finish signing in</h1>
      <a id="open-app" hidden>Open Evenpace</a>
      <p id="incomplete-link" hidden>Part of this link is missing, so it can’t sign you in.</p>
      <p>You can also type the 8-digit code from your email into the app on your phone.</p>
    </main>
  </body>
</html>
