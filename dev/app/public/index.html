<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Dogear</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* expo-camera mirrors a webcam's preview, but not the photo that it takes. */
      video {
        transform: none !important;
      }
    </style>
  </head>
  <body>
    <div id="root">Loading Dogear…</div>
  </body>
</html>
