<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clasp</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="app"></div>
    <div class="system-ui status-bar"></div>
    <div class="system-ui home-indicator"></div>
    <script src="/dev/main.bundle?platform=web&dev=true&minify=false"></script>
  </body>
</html>
