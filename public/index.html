<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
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
      /* Drawn inside the control, where no list, drawer or segment can clip it. */
      [role]:not([role='region'], [role='dialog']):focus-visible {
        outline: 2px solid #333;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px #fff;
      }
      [role='group'] [role='button']:focus-visible {
        border-radius: 999px !important;
      }
    </style>
  </head>
  <body>
    <noscript>World Map Viewer needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
