<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Throughline preview</title>
    <link rel="icon" href="data:," />
    <link rel="preload" href="/icons.ttf" as="font" crossorigin />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/icons.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #cbd3df;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
      }
      /* On a phone, text in a row shrinks only with `flexShrink`, and otherwise overflows. */
      :where(div[dir='auto']) {
        flex-shrink: 0;
        max-width: 100%;
      }
      input,
      textarea {
        outline: none;
      }
      /* On a phone, a multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Metro inlines the `native` branch of Platform.select here too, which gives the rows of
         react-native-sortables an opaque shadow beside their own drop-shadow filter. */
      [style*='drop-shadow'] {
        box-shadow: none !important;
      }
      /* react-native-web ignores `thumbColor` while a Switch is on, and paints the thumb teal. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root" data-api-url="{{apiUrl}}"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev={{dev}}&minify=false"></script>
  </body>
</html>
