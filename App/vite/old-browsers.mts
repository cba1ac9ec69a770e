import { hash } from 'node:crypto';

import type { Plugin } from 'vite';

/** The first with all of ES2022, which App/tsconfig.json allows. A link's page needs no more, and shares code with the app. */
const TARGET = ['safari15.4', 'ios15.4', 'chrome94', 'edge94', 'firefox93'];

/** What all of the app needs: its camera in Safari, pdf.js in Chrome and copying a new link in Firefox. */
const FOR_THE_APP = 'Safari 16.4, Chrome or Edge 118, or Firefox 127';
const FOR_A_LINK = 'Safari 15.4, Chrome or Edge 94, or Firefox 93';

/** In the oldest JavaScript, and in a file because the server forbids inline scripts. */
const SCRIPT = `addEventListener('error', function () {
  document.getElementById('old-browser').removeAttribute('hidden');
});`;
const SCRIPT_FILE = `assets/old-browser-${hash('sha256', SCRIPT).slice(0, 8)}.js`;

const STYLE = `
  #old-browser { position: absolute; top: 20%; left: 0; right: 0; max-width: 24em; margin: auto; padding: 1em; font: 17px/1.4 sans-serif; text-align: center; }
  #old-browser h1 { margin-bottom: 8px; font-size: 22px; }
  #root:not(:empty) ~ #old-browser { display: none; }`;

/** Builds for the oldest browsers. A page that a script's failure leaves blank says which browsers it needs. */
export function oldBrowsers(): Plugin {
  return {
    name: 'stowshot:old-browsers',
    apply: 'build',
    config: () => ({ build: { target: TARGET } }),
    generateBundle() {
      this.emitFile({ type: 'asset', fileName: SCRIPT_FILE, source: SCRIPT });
    },
    transformIndexHtml: (_html, { path }) => [
      // First in the head, so that it runs before the page's own script.
      { tag: 'script', attrs: { defer: true, src: `/${SCRIPT_FILE}` } },
      { tag: 'style', children: STYLE, injectTo: 'head' },
      {
        tag: 'div',
        attrs: { id: 'old-browser', hidden: true },
        children: [
          { tag: 'h1', children: 'This page did not start' },
          {
            tag: 'p',
            children: `Your browser may be too old. Update it, or use another: at least ${path === '/shared.html' ? FOR_A_LINK : FOR_THE_APP}.`,
          },
        ],
        injectTo: 'body',
      },
    ],
  };
}
