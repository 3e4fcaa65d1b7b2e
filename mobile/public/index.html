<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Pora</title>
    <meta name="description" content="A personal planner that works offline and reminds you in Telegram." />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#0a0a0c" />
    <meta name="theme-color" media="(prefers-color-scheme: light)" content="#f5f5f7" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" type="image/png" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch.png" />
    <style>
      /* In a layer, so that Tailwind's utilities come before these rules. */
      @layer base {
        /* The app puts `dark` or `light` on <html> once it runs. Until then the system's scheme holds. */
        html,
        html.dark {
          color-scheme: dark;
          background: #0a0a0c;
        }
        html.light {
          color-scheme: light;
          background: #f5f5f7;
        }
        @media (prefers-color-scheme: light) {
          html {
            color-scheme: light;
            background: #f5f5f7;
          }
        }

        html,
        body {
          height: 100%;
          overscroll-behavior: none;
          -webkit-tap-highlight-color: transparent;
        }
        body {
          overflow: hidden;
          scrollbar-color: var(--color-outline) transparent;
        }
        #root {
          display: flex;
          height: 100%;
          /* A phone on its side has its notch here. The screens mind the top and the bottom themselves. */
          padding-inline: env(safe-area-inset-left) env(safe-area-inset-right);
        }

        /* Inside the control, where no scroller or neighbour can cut it, unless the control is violet itself. */
        html :focus-visible {
          outline: 2px solid var(--color-action);
          outline-offset: -2px;
        }
        .bg-fill:focus-visible {
          outline-offset: 2px;
        }
      }

      /* React Native for Web's own layer, so that a scroller can still hide its bar. */
      @layer rnw {
        * {
          scrollbar-width: thin;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Pora needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
