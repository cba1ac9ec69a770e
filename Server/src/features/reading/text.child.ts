import { LIMITS, toPrintedQuery } from '@stowshot/data';

import { serveParent } from '../../child-process';
import { decodePhoto, loadReader } from './node-reader';

const reader = await loadReader(1);

const calls = {
  async readText(image: Buffer): Promise<string> {
    const lines = await reader.readText(await decodePhoto(image));
    // The arrows on a carton read as a letter or two, which alone are not worth keeping.
    const text = lines.some(toPrintedQuery) ? lines.join('\n') : '';
    return text.slice(0, LIMITS.ocrTextLength);
  },
};

export type TextCalls = typeof calls;

serveParent(calls);
