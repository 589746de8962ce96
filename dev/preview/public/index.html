<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      /* `hidden` would let the browser scroll the page to reach a sheet that is sliding in. */
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
        background: #060709;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      #phone {
        overflow: clip;
      }
      /* A phone draws no scroll bars while idle. */
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
