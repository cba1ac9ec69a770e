import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import {
  type Endpoint,
  i18n,
  idSchema,
  LIMITS,
  parseOrRefuse,
  ProblemError,
} from '@stowshot/data';

import type { FileStore } from '../files/file-store';
import { readListBody } from './list-body';
import { type ReceivedFile, receiveUpload } from './multipart';

async function readJson(
  { bodyBytes: limit = LIMITS.jsonBodyBytes }: Endpoint,
  request: Request,
  response: Response,
): Promise<object> {
  const length = Number(request.get('content-length'));
  // The parser refuses this too, but only after the whole body has arrived.
  if (length > limit) {
    throw new ProblemError('too_large', {
      detail: i18n.t('A JSON body may be at most {most} MB', {
        most: limit / 2 ** 20,
      }),
    });
  }
  const parse = express.json({ limit, type: ['json', '+json'] });
  await promisify(parse)(request, response);
  const body: unknown = request.body;
  if (body === undefined && length > 0) {
    throw new ProblemError('malformed_request', {
      detail: i18n.t(
        'Send the body as JSON, with Content-Type: application/json',
      ),
    });
  }
  if (Array.isArray(body))
    throw new ProblemError('invalid', {
      detail: i18n.t('The body must be an object'),
    });
  return body ?? {};
}

/** A query or form cannot say "nothing" except by an empty value. */
function withoutBlanks(fields: object): object {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== ''),
  );
}

/** A route's checked input. Whoever gets an image must keep or discard it. */
export async function readInput(
  endpoint: Endpoint,
  request: Request,
  response: Response,
  files: FileStore,
): Promise<{ input: object; image?: ReceivedFile }> {
  const { params } = request;
  const id = params.id ?? params.shipmentId;
  if (id !== undefined && !idSchema.safeParse(id).success)
    throw new ProblemError('not_found');
  const parse = (fields: object): object =>
    parseOrRefuse(endpoint.input, { ...fields, ...params });

  if (endpoint.method === 'get')
    return { input: parse(withoutBlanks(request.query)) };
  if (endpoint.takesCsv) {
    // Blanks are not dropped here: a bare `?dryRun` must not pass for a real import.
    const query = parse(request.query);
    return { input: { ...query, ...(await readListBody(request, response)) } };
  }
  if (!endpoint.takesImage)
    return { input: parse(await readJson(endpoint, request, response)) };

  const { fields, image } = await receiveUpload(request, files);
  try {
    return { input: parse(withoutBlanks(fields)), image };
  } catch (error) {
    await image.discard();
    throw error;
  }
}
