<!doctype html>
<html lang="en">
  <head>
    <meta charset="UTF-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" type="image/svg+xml" href="/src/theme/favicon.svg" />
    <title>Tallywalk</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>
      <p>Turn on JavaScript to use Tallywalk.</p>
      <p lang="es">Active JavaScript para usar Tallywalk.</p>
    </noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
