<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      media="(prefers-color-scheme: light)"
      content="#fff2d9" />
    <meta
      name="theme-color"
      media="(prefers-color-scheme: dark)"
      content="#1b140d" />
    <title>Life Organizer</title>
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        overflow: hidden;
        overscroll-behavior: none;
        background: #fff2d9;
      }
      /* Japanese would break within words. */
      html:lang(ja) {
        word-break: auto-phrase;
        line-break: strict;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #1b140d;
        }
      }
      /* viewport.ts fits it to what a keyboard leaves. Containment makes sheets keep within it. */
      body {
        position: fixed;
        width: 100%;
        contain: strict;
        background: inherit;
      }
      #bootsplash {
        position: fixed;
        inset: 0;
        display: grid;
        place-items: center;
        background: inherit;
        pointer-events: none;
      }
      #root {
        display: flex;
      }
      /* The navigators hide a screen with `display: none`. A list there would measure its rows as empty and draw them all. */
      #root [style*='display: none'] {
        display: flex !important;
        clip-path: inset(50%);
        content-visibility: hidden;
      }
      /* Slower, since every element of the screen inherits it. */
      @supports not (content-visibility: hidden) {
        #root [style*='display: none'] {
          visibility: hidden;
        }
      }
    </style>
  </head>
  <body>
    <main id="root"></main>
    <div id="bootsplash">
      <img src="/icon.svg" alt="" width="100" height="100" />
    </div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
