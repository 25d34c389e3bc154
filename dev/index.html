<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Kifulight</title>
    <link rel="icon" href="../src/assets/icon.svg" />
    <link rel="stylesheet" href="./preview/preview.css" />
  </head>
  <body>
    <main id="root"></main>
    <script type="module" src="./index.web.tsx"></script>
  </body>
</html>
