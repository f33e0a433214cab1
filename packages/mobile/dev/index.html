<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Covey preview</title>
  </head>
  <body style="margin: 0; display: grid; place-items: center; height: 100vh">
    <iframe title="Covey" src="/phone.html" width="390" height="844"></iframe>
  </body>
</html>
