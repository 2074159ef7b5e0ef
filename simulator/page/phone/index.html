<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>Synced Band</title>
    <style>
      @font-face {
        font-family: MaterialIcons-Regular;
        src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
      }
      :root { color-scheme: light dark }
      html, body, #screen { height: 100%; margin: 0; overflow: hidden }
      #screen { display: flex }
      * { scrollbar-width: none }
    </style>
  </head>
  <body>
    <div id="screen"></div>
    <script type="module" src="./main.js"></script>
  </body>
</html>
