<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <!-- Browsers use the first theme-color that has a content attribute. applySystemLook sets it on this one. -->
    <meta name="theme-color" />
    <meta name="theme-color" content="#101214" media="(prefers-color-scheme: dark)" />
    <meta name="theme-color" content="#F6F7FB" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      :root {
        --canvas: #f6f7fb;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --canvas: #101214;
        }
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--canvas);
      }
      #root {
        display: flex;
        flex: 1;
      }
      noscript {
        color: gray;
      }
    </style>
  </head>
  <body>
    <noscript>Rotalark needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // If registration fails, the app still runs but needs the network to load.
      addEventListener('load', () => navigator.serviceWorker?.register('/sw.js').catch(console.warn));
    </script>
  </body>
</html>
