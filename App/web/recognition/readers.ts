import { loadFile } from './files';
import { ReaderWorker } from './ReaderWorker';
import type { TextFiles } from './text.worker';

// A worker each, so that a long text never holds up a scan.

export const codeReader = new ReaderWorker(
  () =>
    new Worker(new URL('./codes.worker.ts', import.meta.url), {
      type: 'module',
    }),
  () => loadFile('codeReader'),
);

export const textReader = new ReaderWorker<TextFiles>(
  () =>
    new Worker(new URL('./text.worker.ts', import.meta.url), {
      type: 'module',
    }),
  async () => ({
    runtime: await loadFile('runtime'),
    detector: await loadFile('detector'),
    recogniser: await loadFile('recogniser'),
    dictionary: await loadFile('dictionary'),
  }),
);
