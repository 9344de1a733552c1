<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; img-src 'self' data: blob:; style-src 'self' 'unsafe-inline'" />
    <title>Pennant</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="swagger-ui-5.36.1/swagger-ui.css" />
  </head>
  <body>
    <div id="swagger-ui"></div>
    <script src="swagger-ui-5.36.1/swagger-ui-bundle.js"></script>
    <script type="module" src="docs.js"></script>
  </body>
</html>
