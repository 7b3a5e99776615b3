<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#232323" />
    <meta name="apple-mobile-web-app-status-bar-style" content="black" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/icon-180.png" />
    <link rel="stylesheet" href="/fonts/inter.css" />
    <title>Company Office</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #191919;
      }
      #root {
        display: flex;
      }
      /* Shown while the scripts load, which also has the font fetched beside them. */
      #root:empty::before {
        content: 'Company Office';
        margin: auto;
        font:
          700 22px 'Inter Variable',
          system-ui;
        color: #a9a9a9;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #555555 transparent;
      }
      [data-page] {
        contain: strict;
      }
      /* A hidden Page keeps its layout: its lists hold their place, and it returns at no cost. */
      [data-page][aria-hidden='true'] {
        z-index: -1;
        content-visibility: hidden;
      }
      /* Before Safari 18, the Tab key would still reach it. */
      @supports not (content-visibility: hidden) {
        [data-page][aria-hidden='true'] {
          visibility: hidden;
        }
      }
      /* Keeps the caret above the character count. */
      textarea {
        scroll-padding-bottom: 24px;
      }
      @media (hover: hover) {
        :is(button, [role='tab'], [aria-checked]):not([aria-disabled='true']):hover {
          filter: brightness(1.1);
        }
      }
      /* See platform/hover. Not with a touch screen, where nothing would reveal them. */
      @media (width >= 900px) and (hover: hover) and (not (any-pointer: coarse)) {
        [data-reveals-actions]:not(:hover, :focus-within)
          button:is([data-row-actions], [data-row-actions] *) {
          opacity: 0;
        }
      }
      :focus-visible {
        outline: 2px solid #a9d6c6;
        outline-offset: 1px;
      }
    </style>
  </head>
  <body>
    <noscript>Company Office needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
