import { createHash } from 'node:crypto';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

import busboy, { type Busboy } from 'busboy';
import type { Request } from 'express';

import { fieldProblem, i18n, LIMITS, ProblemError } from '@stowshot/data';

import type { FileStore, StagedFile } from '../files/file-store';
import { keepUploadPace } from '../jobs/upload-pace';
import { keepLanguage } from '../language';

export interface ReceivedFile extends StagedFile {
  sha256: string;
}

const MOST_PARTS = 30;
const BODY_BYTES = LIMITS.photoBytes + LIMITS.jsonBodyBytes;

export const photoTooLarge = (): ProblemError =>
  new ProblemError('too_large', {
    detail: i18n.t('A photo may be at most {most} MB', {
      most: LIMITS.photoBytes / 2 ** 20,
    }),
  });

const noImage = (): ProblemError =>
  fieldProblem(
    'image',
    i18n.t('Send the photo as multipart form data, in the field "image"'),
  );

function createParser({ headers }: Request): Busboy {
  if (Number(headers['content-length']) > BODY_BYTES) throw photoTooLarge();
  try {
    return busboy({
      headers,
      // busboy treats a size that equals its limit as too large, hence the 1.
      limits: {
        fileSize: LIMITS.photoBytes + 1,
        fieldSize: LIMITS.jsonBodyBytes + 1,
        fields: MOST_PARTS,
        parts: MOST_PARTS,
      },
    });
  } catch {
    throw noImage();
  }
}

export async function stageHashed(
  files: FileStore,
  chunks: AsyncIterable<Buffer>,
): Promise<ReceivedFile> {
  const hash = createHash('sha256');
  async function* hashing(): AsyncGenerator<Buffer> {
    for await (const chunk of chunks) {
      await keepUploadPace(chunk.length);
      hash.update(chunk);
      yield chunk;
    }
  }
  return { ...(await files.stage(hashing())), sha256: hash.digest('hex') };
}

/** Streams the file `image` to disk, with the fields before or after it. A failure leaves no file. */
export async function receiveUpload(
  request: Request,
  files: FileStore,
): Promise<{ fields: Record<string, string>; image: ReceivedFile }> {
  const parser = createParser(request);
  const fields = new Map<string, string>();
  let fieldLength = 0;
  let staging: Promise<ReceivedFile | void> | undefined;
  let fault: Error | undefined;

  const fail = (error: Error): void => {
    fault ??= error;
    // Not from inside one of the parser's own events, after which it goes on with the chunk.
    process.nextTick(() => parser.destroy(error));
  };

  parser.on('field', (name, value, { valueTruncated }) => {
    fieldLength += value.length;
    if (valueTruncated || fieldLength > LIMITS.jsonBodyBytes)
      fail(new ProblemError('too_large'));
    else fields.set(name, value);
  });
  const onFile = (name: string, file: Readable): void => {
    file.on('error', () => fail(new ProblemError('upload_interrupted')));
    file.on(
      'limit',
      keepLanguage(() => fail(photoTooLarge())),
    );
    // Left open if the disk fails, so that the disk is reported and not the upload.
    const chunks = file.iterator({ destroyOnReturn: false });
    if (name !== 'image') fail(noImage());
    else if (staging)
      fail(fieldProblem('image', i18n.t('Send one photo at a time')));
    else staging = stageHashed(files, chunks).catch(fail);
  };
  parser.on('file', keepLanguage(onFile));
  parser.on('partsLimit', () => fail(new ProblemError('too_large')));
  finished(request).catch(() => fail(new ProblemError('upload_interrupted')));

  // Not `pipeline`, which would close the connection before a refusal could be sent.
  await finished(request.pipe(parser)).catch(() => {
    fault ??= new ProblemError('upload_interrupted');
  });
  const image = await staging;
  if (image && !fault) return { fields: Object.fromEntries(fields), image };

  request.unpipe(parser).resume();
  await image?.discard();
  throw fault ?? noImage();
}
