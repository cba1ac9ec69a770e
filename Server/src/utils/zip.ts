import { Readable } from 'node:stream';

import { ZipFile } from 'yazl';

import { keepLanguage, keepLanguageOfItems } from '../language';

export interface ZipEntry {
  path: string;
  modifiedAt: Date;
  /** Off unless asked for, since photos do not shrink. */
  compress?: boolean;
  /** Called when its turn comes, so that one file is open at a time. */
  read: () => AsyncIterable<Buffer> | string;
}

/** If an entry fails, so does the stream, and the ZIP gets no directory. */
export function toZip(entries: readonly ZipEntry[]): Readable {
  const zip = new ZipFile();
  const output = zip.outputStream as Readable;
  // yazl passes on neither an entry's failure to its output, nor the end of its output to the entry.
  let current: Readable | undefined;
  const fail = (error: Error): void => void output.destroy(error);
  zip.on('error', fail);
  output.on('close', () => current?.destroy());

  for (const { path, modifiedAt, compress = false, read } of entries) {
    const options = { mtime: modifiedAt, compress };
    const open = keepLanguage(() => {
      const content = read();
      return typeof content === 'string'
        ? content
        : keepLanguageOfItems(content);
    });
    zip.addReadStreamLazy(path, options, give => {
      if (output.destroyed) return;
      current = Readable.from(open(), { objectMode: false }).on('error', fail);
      give(null, current);
    });
  }
  zip.end();
  return output;
}
