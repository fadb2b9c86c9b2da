<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Evenway</title>
    <link rel="stylesheet" href="pannellum.css" />
    <link rel="stylesheet" href="viewer.css" />
    <script defer src="pannellum.js"></script>
    <script type="module" src="viewer.js"></script>
  </head>
  <body>
    <div id="panorama"></div>
  </body>
</html>
