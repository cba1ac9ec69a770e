import { LIMITS, toPrintedQuery } from '@stowshot/data';

import { decodePhoto, loadReader } from '../reading/node-reader';

const reader = await loadReader(1);

async function answer(image: Buffer): Promise<void> {
  const lines = await reader.readText(await decodePhoto(image));
  // The arrows on a carton read as a letter or two, which alone are not worth keeping.
  const text = lines.some(toPrintedQuery) ? lines.join('\n') : '';
  process.send?.(text.slice(0, LIMITS.ocrTextLength));
}

// A failure ends the process, which is how the server learns of it.
process.on('message', (image: Buffer) => void answer(image));
