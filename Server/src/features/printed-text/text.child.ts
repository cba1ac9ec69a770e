import { LIMITS } from '@stowshot/data';

import { decodePhoto, loadReader } from '../reading/node-reader';

const reader = await loadReader(1);

async function answer(image: Buffer): Promise<void> {
  const lines = await reader.readText(await decodePhoto(image));
  process.send?.(lines.join('\n').slice(0, LIMITS.ocrTextLength));
}

// A failure ends the process, which is how the server learns of it.
process.on('message', (image: Buffer) => void answer(image));
