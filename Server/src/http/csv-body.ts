import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import {
  LIMITS,
  listSizeRefusal,
  ProblemError,
  refuseIf,
} from '@stowshot/data';

// Any type, since Windows labels a CSV file as an Excel sheet and curl labels it as a form.
const parseBytes = promisify(
  express.raw({ limit: LIMITS.importBytes, type: () => true }),
);

export async function readCsvBody(
  request: Request,
  response: Response,
): Promise<string> {
  refuseIf(listSizeRefusal(Number(request.get('content-length'))));
  if (request.is(['json', 'multipart'])) {
    throw new ProblemError('malformed_request', {
      detail: 'Send the file itself as the body, with Content-Type: text/csv',
    });
  }
  await parseBytes(request, response);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(
      request.body as Buffer | undefined,
    );
  } catch {
    throw new ProblemError('invalid', {
      detail:
        'This file is not UTF-8 text. Save it from your spreadsheet as “CSV UTF-8”, or copy its rows and paste them.',
    });
  }
}
