import { mergeConfig } from 'vite';

import website from '../../App/vite.config.mts';

export default mergeConfig(website, {
  root: import.meta.dirname,
  publicDir: '../../App/web/public',
  optimizeDeps: { entries: ['index.html'] },
  cacheDir: '../../node_modules/.vite/stand-in',
  // Not the real server's port: the two would share the browser's stored outbox.
  server: { host: '127.0.0.1', port: 3001 },
});
