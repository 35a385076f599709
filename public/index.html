<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      /* The navigator takes a covered screen out of the layout. Its list would measure rows as 0, and draw them all. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* As on a phone, a word that is wider than its row breaks instead of pushing the row apart. */
      :where([dir='auto']) {
        min-width: 0;
      }
      /* A field scrolls into view with its label and its error. */
      input {
        scroll-margin-block: 32px;
      }
      input:focus,
      textarea:focus {
        outline: none;
      }
      [role='button'] {
        user-select: none;
      }
      textarea {
        field-sizing: content;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          animation: none !important;
          transition: none !important;
        }
      }
    </style>
  </head>
  <body>
    <noscript>All One Note needs JavaScript.</noscript>
    <div id="root" role="main"></div>
  </body>
</html>
