<!doctype html>
<html lang="en" style="background: #000">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dashcam GPS</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="app"></div>
    <div id="system"></div>
    <script type="module" src="./phone/main.tsx"></script>
  </body>
</html>
