import { createHash } from 'node:crypto';

import pLimit from 'p-limit';

import {
  evidenceFileName,
  i18n,
  ORIGINALS_LIST,
  svgFilesOf,
} from '@stowshot/data';

import { maySeeThePast } from '../../db/principal';
import type { FileStore } from '../../files/file-store';
import type { Context, StreamReply } from '../../http/handler';
import { toZip, type ZipEntry } from '../../utils/zip';
import { type ExportContent, readContent } from './content';
import type { FiledPhoto } from './paths';
import { historyTable, tagTable } from './tables';

/** `sum` is asked for only after the entry has been read. */
type SummedEntry = ZipEntry & { sum: () => string };

const LOOKUPS_AT_ONCE = 16;

/** Its sum is the one taken when it arrived, so a file that has changed since then fails the check. */
function original(files: FileStore, photo: FiledPhoto): SummedEntry {
  return {
    path: photo.path,
    modifiedAt: new Date(photo.receivedAt),
    async *read() {
      const file = await files.open(photo.storagePath);
      if (!file) throw new Error(`${photo.storagePath} went during an export`);
      yield* file.stream;
    },
    sum: () => photo.sha256,
  };
}

function written(
  path: string,
  write: () => AsyncIterable<Buffer> | Buffer[],
): SummedEntry {
  const hash = createHash('sha256');
  return {
    path,
    modifiedAt: new Date(),
    async *read() {
      for await (const chunk of write()) {
        hash.update(chunk);
        yield chunk;
      }
    },
    sum: () => hash.digest('hex'),
  };
}

function drawn({ photos, items }: ExportContent): SummedEntry[] {
  return photos
    .flatMap(({ path, drawing, tags }) =>
      svgFilesOf(
        path,
        drawing,
        tags.map(({ tagItemId, value }) => ({
          kind: items.get(tagItemId)?.kind ?? 'text',
          value,
        })),
      ),
    )
    .map(({ path, text }) => written(path, () => [Buffer.from(text)]));
}

function textFile(path: string, lines: () => string[]): ZipEntry {
  return {
    path,
    modifiedAt: new Date(),
    read: () => `${lines().join('\n')}\n`,
  };
}

async function lostAmong(
  files: FileStore,
  photos: readonly FiledPhoto[],
): Promise<Set<string>> {
  const inTurn = pLimit(LOOKUPS_AT_ONCE);
  const stored = await Promise.all(
    photos.map(photo => inTurn(() => files.has(photo.storagePath))),
  );
  return new Set(
    photos.flatMap(({ path }, index) => (stored[index] ? [] : path)),
  );
}

/** One lost file must not withhold the others from a claim, so the ZIP is made anyway, and says what it lacks. */
export async function exportEvidence(
  context: Context<'exportEvidence'>,
  files: FileStore,
): Promise<StreamReply> {
  const content = await readContent(context, context.input.id);
  const lost = await lostAmong(files, content.photos);
  const listed = [
    written('tags.csv', () => tagTable(content)),
    ...(maySeeThePast(context.principal)
      ? [written('history.csv', () => historyTable(context, content))]
      : []),
    ...content.photos.map(photo => original(files, photo)),
    ...drawn(content),
  ];
  const entries = [
    ...listed.filter(({ path }) => !lost.has(path)),
    textFile(ORIGINALS_LIST, () => content.byArrival.map(({ path }) => path)),
    textFile('SHA256SUMS', () =>
      listed.map(({ sum, path }) => `${sum()}  ${path}`),
    ),
  ];
  let fileName = evidenceFileName(content.reference);
  if (lost.size > 0) {
    fileName = ['INCOMPLETE', fileName].join(' ');
    entries.unshift(
      textFile('INCOMPLETE.txt', () => [
        i18n.t(
          'The server no longer holds the files of these photos. Ask its administrator to restore them from a backup.',
        ),
        ...lost,
      ]),
    );
  }
  return { stream: toZip(entries), mediaType: 'application/zip', fileName };
}
