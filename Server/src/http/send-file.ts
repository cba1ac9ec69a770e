import { pipeline } from 'node:stream';

import type { Request, Response } from 'express';

import { ProblemError } from '@stowshot/data';

import type { FileStore } from '../files/file-store';
import { fingerprint } from '../hash';
import { DAY } from '../seconds';
import type { FileReply } from './handler';

export async function sendFile(
  request: Request,
  response: Response,
  files: FileStore,
  { key, mediaType, fileName }: FileReply,
): Promise<void> {
  const file = await files.open(key);
  if (!file) throw new ProblemError('not_found');

  response.set({
    'Cache-Control': `private, max-age=${7 * DAY}, immutable`,
    ETag: `"${fingerprint(key)}"`,
  });
  if (request.fresh) {
    file.stream.destroy();
    response.status(304).end();
    return;
  }

  response
    .attachment(fileName)
    .type(mediaType)
    .set('Content-Length', String(file.sizeBytes));
  pipeline(file.stream, response, error => {
    // A grid that scrolls on hangs up on many downloads.
    if (error && error.code !== 'ERR_STREAM_PREMATURE_CLOSE')
      request.log.warn({ err: error, key }, 'A file could not be sent');
  });
}
