<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#000000" />
    <meta name="description" content="Score the US Air Force 2026 fitness test, offline. Unofficial." />
    <title>PFRA Calculator</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="stylesheet" href="./web/page.css" />
    <!-- A frame of half the form would only put off the whole one. -->
    <link rel="expect" href="#unloaded" blocking="render" />
  </head>
  <body>
    <noscript>This calculator needs JavaScript.</noscript>
    <div id="root"></div>
    <p id="unloaded" role="alert">
      Part of the app could not be loaded. Check the connection, then <a href="">reload</a>.
    </p>
    <script type="module" src="./index.web.ts"></script>
  </body>
</html>
