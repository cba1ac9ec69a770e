import type { ErrorRequestHandler } from 'express';

import {
  type Filing,
  i18n,
  type Problem,
  problem,
  ProblemError,
  type Words,
} from '@stowshot/data';

import { isOutage } from '../utils/outage';
import { inLanguageOfReply } from './language';

export const NO_SUCH_CHOICE: Record<keyof Filing, Words> = {
  customerId: () => i18n.t('This customer does not exist, or has been deleted'),
  siteId: () => i18n.t('This site does not exist, or has been deleted'),
};

/** Rules that the database enforces, by the name of the constraint. */
const BROKEN_CONSTRAINTS: Record<string, () => Problem> = {
  deleted_stays_deleted: () => problem('already_deleted'),
  held_stays: () => problem('on_hold'),
  number_once_in_a_shipment: () => problem('duplicate_tag'),
  tag_keeps_its_kind: () => problem('item_in_use'),
  report_needs_its_shipment: () => problem('not_found'),
  upload_needs_its_shipment: () => problem('not_found'),
  needs_its_customer: () =>
    problem('not_found', { detail: NO_SUCH_CHOICE.customerId() }),
  needs_its_site: () =>
    problem('not_found', { detail: NO_SUCH_CHOICE.siteId() }),
  needs_its_template: () => problem('not_found'),
  organisations_pkey: () => problem('id_taken'),
  links_pkey: () => problem('id_taken'),
  photos_pkey: () => problem('id_taken'),
  one_organisation_at_a_time: () =>
    problem('already_member', {
      detail: i18n.t(
        'This person now belongs to another organisation. Invite them again, and the invitation tells them how to leave it.',
      ),
    }),
};

/** By Node's error code or PostgreSQL's. */
const DISK_FULL = ['ENOSPC', 'EDQUOT', '53100'];

interface Fault {
  constraint?: string;
  code?: string;
  /** Set by Express and its body parser. */
  status?: number;
}

/** Work that several requests share fails in the language of one of them. The others get its code's general message. */
function inPresentLanguage(found: Problem): Problem {
  const general = problem(found.code, { ...found, detail: undefined });
  return general.title === found.title ? found : general;
}

function describe(error: Fault): Problem {
  if (error instanceof ProblemError) return inPresentLanguage(error.problem);
  const { constraint = '', code = '', status = 500 } = error;
  if (status === 413) return problem('too_large');
  if (status === 404) return problem('not_found');
  if (status < 500) return problem('malformed_request');
  if (DISK_FULL.includes(code)) return problem('storage_full');
  if (isOutage(error)) return problem('unavailable');
  return BROKEN_CONSTRAINTS[constraint]?.() ?? problem('server_error');
}

export const sendProblem: ErrorRequestHandler = (
  error: Error & Fault,
  request,
  response,
  next,
) => {
  if (response.headersSent) return next(error);
  const described = inLanguageOfReply(request, response, () => describe(error));
  if (described.status >= 500) response.err = error;
  if (described.status === 401) response.set('WWW-Authenticate', 'Bearer');
  if (described.waitSeconds)
    response.set('Retry-After', String(described.waitSeconds));
  response
    .status(described.status)
    .set('Cache-Control', 'no-store')

    .type('application/problem+json')
    .json(described);
};
