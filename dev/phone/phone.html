<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Phone</title>
    <link rel="stylesheet" href="/phone.css" />
  </head>
  <body>
    <div id="activity"></div>
    <div id="windows"></div>
    <div id="system-ui"></div>
    <script src="/phone.js"></script>
  </body>
</html>
