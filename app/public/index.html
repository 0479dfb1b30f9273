<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <!-- The keyboard resizes the page, so that docked buttons stay above it. -->
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Warehouse Picking</title>
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#F3F4F7" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0D0F13" media="(prefers-color-scheme: dark)" />
    <link rel="icon" href="/app/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      /* Pulling a list down must not reload the page under a form. */
      html {
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
        background: #f3f4f7;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0d0f13;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Warehouse Picking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
