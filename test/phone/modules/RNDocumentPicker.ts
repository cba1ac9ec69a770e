import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { isAndroid } from '../system/platform';

/** What the person has saved outside the app, by name. */
export const savedDocuments = new Map();

export const reset = () => savedDocuments.clear();

export const cancellation = () =>
  Object.assign(new Error('The user canceled'), { code: 'OPERATION_CANCELED' });

export default {
  pick: () => Promise.reject(cancellation()),
  /** Only Android asks for the place first. The answer is handed to `writeDocuments`. */
  saveDocument: async options => options,
  async writeDocuments({ sourceUris: [uri], fileName }) {
    const path = fileURLToPath(uri);
    // iOS offers the name that the file has.
    const name = isAndroid ? fileName : basename(path);
    savedDocuments.set(name, readFileSync(path));
    return [{ uri, name, error: null }];
  },
};
