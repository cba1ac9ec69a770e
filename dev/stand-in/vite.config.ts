import { mergeConfig } from 'vite';

import website from '../../App/vite.config.mts';
import { inCheckout } from '../environment/checkout';

export default mergeConfig(website, {
  root: inCheckout('dev/stand-in'),
  publicDir: inCheckout('App/web/public'),
  cacheDir: inCheckout('node_modules/.vite/stand-in'),
  // Not the real server's port: the two would share the browser's stored outbox.
  server: { host: '127.0.0.1', port: 3001 },
});
