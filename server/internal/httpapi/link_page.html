<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
    <title>Nocturn</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.5 system-ui,
          sans-serif;
      }
      body {
        display: grid;
        place-items: center;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 24px;
        background: linear-gradient(160deg, #2563eb, #101b4d);
      }
      main {
        max-width: 340px;
        padding: 28px 24px;
        border-radius: 28px;
        background: Canvas;
        color: CanvasText;
      }
      h1 {
        margin: 0 0 24px;
        font-size: 24px;
        line-height: 1.25;
      }
      a {
        display: block;
        padding: 14px;
        border-radius: 14px;
        background: #2563eb;
        color: #fff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      p {
        margin: 16px 0 0;
        font-size: 14px;
        opacity: 0.75;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>{{.Title}}</h1>
      <a href="{{.AppURL}}">Open in Nocturn</a>
      <p>Open this page on a phone that has the Nocturn app. Your admin can tell you where to get it.</p>
    </main>
  </body>
</html>
