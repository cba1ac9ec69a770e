import { addAbortSignal, pipeline } from 'node:stream';

import type { Request, Response } from 'express';

import { ProblemError } from '@stowshot/data';

import type { FileStore } from '../files/file-store';
import { fingerprint } from '../utils/fingerprint';
import { DAY } from '../utils/seconds';
import type { FileReply, StoredFileReply, StreamReply } from './handler';

const ENDED_BY_CLIENT = ['ERR_STREAM_PREMATURE_CLOSE', 'ABORT_ERR'];

/** If the stream fails, the connection is cut, so that half a file cannot pass for a whole one. */
function sendStream(
  request: Request,
  response: Response,
  { stream, mediaType, fileName }: StreamReply,
  hangUp: AbortSignal,
): void {
  response.attachment(fileName).type(mediaType);
  if (request.method === 'HEAD') {
    stream.destroy();
    response.end();
    return;
  }
  // `pipeline` alone would leave the file open if this response is queued behind another when the connection is cut.
  pipeline(addAbortSignal(hangUp, stream), response, error => {
    // A grid that scrolls on hangs up on many downloads.
    if (error && !ENDED_BY_CLIENT.includes(error.code ?? ''))
      request.log.warn({ err: error, fileName }, 'A file could not be sent');
  });
}

/* eslint-disable lingui/no-unlocalized-strings -- a header */
/**
 * A browser's cache outlives the sign-in, so a request by cookie must be checked with the server each time. Only the
 * phone app sends a token.
 */
function cacheRuleFor(request: Request): string {
  return request.get('Authorization')
    ? `private, max-age=${7 * DAY}, immutable`
    : 'private, no-cache';
}
/* eslint-enable lingui/no-unlocalized-strings */

async function sendStored(
  request: Request,
  response: Response,
  files: FileStore,
  { key, revocable, ...names }: StoredFileReply,
  hangUp: AbortSignal,
): Promise<void> {
  const file = await files.open(key);
  if (!file) throw new ProblemError('not_found');

  response.set({
    'Cache-Control': revocable ? 'no-store' : cacheRuleFor(request),
    ETag: `"${fingerprint(key)}"`,
  });
  if (request.fresh) {
    file.stream.destroy();
    response.status(304).end();
    return;
  }

  response.set('Content-Length', String(file.sizeBytes));
  sendStream(request, response, { ...names, stream: file.stream }, hangUp);
}

export async function sendFile(
  request: Request,
  response: Response,
  files: FileStore,
  reply: FileReply,
  hangUp: AbortSignal,
): Promise<void> {
  if ('key' in reply)
    return sendStored(request, response, files, reply, hangUp);
  sendStream(request, response.set('Cache-Control', 'no-store'), reply, hangUp);
}
