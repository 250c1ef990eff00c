<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f6f5f2" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0f1018" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/icon-192.png" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f6f5f2, #0f1018);
        scrollbar-color: #8888 transparent;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      /* Pull-to-refresh would reload the page in the middle of a take. */
      html,
      body {
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      /* An inactive tab stays mounted behind the active one and must not receive keyboard focus. */
      [aria-hidden='true'] :is(main, aside) {
        visibility: hidden;
      }
      /* A title receives focus only for screen readers; with a ring it looks like a text field. */
      :is(h1, h2):focus {
        outline: none;
      }
      /* The default ring is lost on a black key. Each key sets the color that contrasts with it. */
      [aria-label='Piano keyboard'] > :focus-visible {
        outline-style: solid;
        outline-width: 2px;
      }
    </style>
  </head>
  <body>
    <noscript>Vocal Pitch Practice needs JavaScript to hear you sing.</noscript>
    <div id="root"></div>
  </body>
</html>
