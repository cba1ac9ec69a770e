import { Mutex } from 'async-mutex';
import { transfer } from 'comlink';

import type { NumberKind, Reading, ScannedCode } from '@stowshot/data';

import type { RecognisedText } from '@app/device';

import { RemoteWorker } from '../RemoteWorker';
import type { CodeReader } from './codes.worker';
import { loadFile } from './files';
import type { TextReader } from './text.worker';

// A worker each, so that a long text never holds up a scan.

const codeReader = new RemoteWorker<CodeReader>(
  () =>
    new Worker(new URL('./codes.worker.ts', import.meta.url), {
      type: 'module',
    }),
  async reader => reader.load(await loadFile('codeReader')),
);

const textReader = new RemoteWorker<TextReader>(
  () =>
    new Worker(new URL('./text.worker.ts', import.meta.url), {
      type: 'module',
    }),
  async reader =>
    reader.load({
      runtime: await loadFile('runtime'),
      codeReader: await loadFile('codeReader'),
      detector: await loadFile('detector'),
      recogniser: await loadFile('recogniser'),
      dictionary: await loadFile('dictionary'),
    }),
);

/** Two readings at once would use up each other's time limit. */
const textReaderTurn = new Mutex();

export function startReaders(): void {
  codeReader.start();
  textReader.start();
}

/** The image is spent afterwards. */
export function codesIn(image: ImageBitmap): Promise<ScannedCode[]> {
  return codeReader.call(reader => reader.read(transfer(image, [image])));
}

/** The image is spent afterwards. */
export function textIn(image: ImageBitmap): Promise<RecognisedText> {
  return textReaderTurn.runExclusive(() =>
    textReader.call(reader => reader.read(transfer(image, [image]))),
  );
}

export function numbersIn(
  file: Blob,
  kinds: readonly NumberKind[],
): Promise<Reading> {
  return textReaderTurn.runExclusive(() =>
    textReader.call(reader => reader.readNumbers(file, kinds)),
  );
}
