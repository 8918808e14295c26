<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- Inline styles are how react-native-web draws. -->
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self' 'wasm-unsafe-eval'; style-src 'self' 'unsafe-inline'; img-src 'self' blob: data:; media-src 'self' blob:; connect-src 'self' blob: data:; worker-src 'self' blob:; object-src 'none'; base-uri 'none'; form-action 'none'" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="description"
      content="Hands-free trading card photos, paired, named and ready to list" />
    <title>Cardstill</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="app"><noscript>Cardstill needs JavaScript.</noscript></main>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
