import type { Plugin } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';

// By path, because Node loads a config's packages itself and cannot run TypeScript.
import { BRAND } from '../../Data/lib/brand.ts';
import { PHOTO_CACHES } from '../web/cachedSizes.mts';
import { LANGUAGE_CACHE } from '../web/languageFiles.mts';
import { EARLIER_FILES } from '../web/versions/earlierFilesCache.mts';
import { KEEPER, languages, ON_DEMAND } from './languages.mts';

/** Offline, a file that was never fetched is no fault of the worker's. */
const failQuietly = {
  handlerDidError: () => Promise.resolve(Response.error()),
};

const MANIFEST_LINK = /<link rel="manifest".*?>/;

/** VitePWA adds its manifest to every page, but someone who only follows a link must not get the app with it. */
const spareVisitors: Plugin = {
  name: 'stowshot:spare-visitors',
  enforce: 'post',
  transformIndexHtml: {
    order: 'post',
    handler: (html, { path }) =>
      path === '/shared.html' ? html.replace(MANIFEST_LINK, '') : html,
  },
};

/**
 * Makes the built website installable, and lets it open at any address without a connection. The code in
 * web/versions starts the service worker, and offers each new version.
 */
export function offline(): Plugin[] {
  const { isOnDemand, ...listLanguages } = languages();
  const installable = VitePWA({
    registerType: 'prompt',
    injectRegister: false,
    manifest: {
      name: BRAND.name,
      short_name: BRAND.name,
      description: 'Photo evidence of every shipment',
      theme_color: BRAND.colour,
      background_color: BRAND.colour,
      icons: [
        { src: '/icons/192.png', sizes: '192x192', type: 'image/png' },
        { src: '/icons/512.png', sizes: '512x512', type: 'image/png' },
        {
          src: '/icons/maskable.png',
          sizes: '512x512',
          type: 'image/png',
          purpose: 'maskable',
        },
      ],
    },
    workbox: {
      // Not the recognition files, which web/recognition/files.ts fetches for those who take photos.
      globPatterns: ['**/*.{html,js,mjs,css,woff2,svg}'],
      // Only an admin who chooses a time zone needs the world's cities.
      globIgnores: ['assets/cities-*.js'],
      manifestTransforms: [
        files => ({ manifest: files.filter(({ url }) => !isOnDemand(url)) }),
      ],
      importScripts: [KEEPER],
      maximumFileSizeToCacheInBytes: 5 * 2 ** 20,
      navigateFallbackDenylist: [/^\/(api|shared)\//],
      clientsClaim: true,
      runtimeCaching: [
        {
          urlPattern: ON_DEMAND,
          handler: 'CacheFirst',
          options: { cacheName: LANGUAGE_CACHE, plugins: [failQuietly] },
        },
        {
          // For a tab that still runs an earlier version. Only switchVersion.ts fills this cache.
          urlPattern: /\/assets\/.+\.(m?js|css|woff2|svg)$/,
          handler: 'CacheFirst',
          options: {
            cacheName: EARLIER_FILES,
            plugins: [{ cacheWillUpdate: () => Promise.resolve(null) }],
          },
        },
        ...PHOTO_CACHES.map(({ cacheName, maxEntries, matches }) => ({
          urlPattern: matches,
          handler: 'CacheFirst' as const,
          options: {
            cacheName,
            expiration: { maxEntries, purgeOnQuotaError: true },
            plugins: [failQuietly],
          },
        })),
      ],
    },
  });
  return [listLanguages, ...installable, spareVisitors];
}
