// Every test file of this folder as one. Jest would load React Native and the app anew for each, which costs more
// than most files' tests do.
import { readdirSync } from 'node:fs';

import { isAndroid } from './system/platform';

/** What these check is the same on both platforms. They run as iOS, which is the stricter about modals. */
const ALIKE_ON_BOTH = ['editors', 'feed', 'joining', 'tagging'].map(
  name => `${name}.test.tsx`,
);

const files = readdirSync(__dirname)
  .filter(name => name.endsWith('.test.tsx'))
  .filter(name => !(isAndroid && ALIKE_ON_BOTH.includes(name)));

describe.each(files)('%s', file => {
  jest.requireActual(`./${file}`);
});
