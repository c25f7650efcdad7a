<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Clasp preview</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/index.css" />
  </head>
  <body>
    <iframe src="/phone.html" title="Phone"></iframe>
    <!-- The bundle inside the frame renders the panel. -->
    <aside id="panel" aria-label="Simulated device"></aside>
  </body>
</html>
