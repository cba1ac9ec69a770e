type Asked = { url: URL; request: Request };

/**
 * What the service worker keeps of the photos last shown. An address that someone opens always goes to the server,
 * which checks who asks. Workbox copies each `matches` into the worker as text, so they can share nothing.
 */
export const PHOTO_CACHES = [
  {
    cacheName: 'stowshot-thumbs',
    maxEntries: 1000,
    matches: ({ url, request }: Asked): boolean =>
      request.mode !== 'navigate' &&
      /^\/api\/photos\/[\w-]+\/thumb$/.test(url.pathname),
  },
  {
    cacheName: 'stowshot-previews',
    maxEntries: 50,
    matches: ({ url, request }: Asked): boolean =>
      request.mode !== 'navigate' &&
      /^\/api\/photos\/[\w-]+\/preview$/.test(url.pathname),
  },
];
