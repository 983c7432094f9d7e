<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Frischweg</title>
    <link rel="icon" href="/brand/app-icon.png" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="root" data-api-url="%API_URL%"></div>
    <aside id="notifications" aria-label="Notifications"></aside>
    <script src="%BUNDLE_URL%"></script>
  </body>
</html>
