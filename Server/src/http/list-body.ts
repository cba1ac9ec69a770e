import { isUtf8 } from 'node:buffer';
import { promisify } from 'node:util';

import express, { type Request, type Response } from 'express';

import {
  i18n,
  LIMITS,
  listSizeRefusal,
  ProblemError,
  refuseIf,
  WORKBOOK_TYPE,
} from '@stowshot/data';

// Any type, since Windows labels a CSV file as an Excel sheet and curl labels it as a form.
const parseBytes = promisify(
  express.raw({ limit: LIMITS.importBytes, type: () => true }),
);

/** A workbook is in base64, since a request's input is fingerprinted as JSON. */
export type ListBody = { csv: string } | { workbook: string };

const SIGNATURES = { zip: '504b0304', oldOffice: 'd0cf11e0' };

export function decodeList(bytes: Buffer, isWorkbook = false): ListBody {
  const signature = bytes.toString('hex', 0, 4);
  if (signature === SIGNATURES.oldOffice) {
    throw new ProblemError('invalid', {
      detail: i18n.t(
        'This is an old .xls workbook, or one with a password. Save it as an Excel workbook (.xlsx) without a password, or copy its rows and paste them.',
      ),
    });
  }
  if (isWorkbook || signature === SIGNATURES.zip)
    return { workbook: bytes.toString('base64') };
  // UTF-16 without its mark is valid UTF-8, with a zero byte beside each letter.
  if (isUtf8(bytes) && !bytes.subarray(0, 2).includes(0))
    return { csv: new TextDecoder().decode(bytes) };
  throw new ProblemError('invalid', {
    detail: i18n.t(
      'This file is not UTF-8 text. Import its workbook (.xlsx) instead, or copy its rows and paste them.',
    ),
  });
}

export async function readListBody(
  request: Request,
  response: Response,
): Promise<ListBody> {
  refuseIf(listSizeRefusal(Number(request.get('content-length'))));
  if (request.is(['json', 'multipart'])) {
    throw new ProblemError('malformed_request', {
      detail: i18n.t(
        'Send the file itself as the body, with Content-Type: text/csv',
      ),
    });
  }
  await parseBytes(request, response);
  const bytes = (request.body as Buffer | undefined) ?? Buffer.alloc(0);
  return decodeList(bytes, !!request.is(WORKBOOK_TYPE));
}
