import * as z from 'zod';

import { i18n, inEveryLanguage, type Words } from './language/i18n';

interface ProblemKind {
  status: number;
  /** Whether sending the very same request later can succeed. */
  retryable: boolean;
  /** What the user reads, unless the refusal has something more exact to say. */
  message: Words;
}

const final = (status: number, message: Words): ProblemKind => ({
  status,
  message,
  retryable: false,
});
const passing = (status: number, message: Words): ProblemKind => ({
  status,
  message,
  retryable: true,
});

export const PROBLEMS = {
  malformed_request: final(400, () =>
    i18n.t('The request could not be understood'),
  ),
  upload_interrupted: passing(400, () => i18n.t('The upload was interrupted')),
  not_signed_in: passing(401, () => i18n.t('Sign in to continue')),
  /** Its work waits, as after any ended sign-in. */
  device_revoked: passing(401, () =>
    i18n.t('An admin has revoked this device'),
  ),
  key_unknown: final(401, () =>
    i18n.t('This API key is incomplete or mistyped'),
  ),
  key_revoked: final(401, () => i18n.t('An admin has revoked this API key')),
  wrong_credentials: final(401, () =>
    i18n.t('Wrong e-mail address or password'),
  ),
  forbidden: final(403, () => i18n.t("You don't have permission")),
  wrong_pin: final(403, () => i18n.t('Wrong PIN')),
  worker_unknown: final(403, () =>
    i18n.t(
      'The person whose work this is must first enter their PIN on this device',
    ),
  ),
  worker_left: final(403, () =>
    i18n.t(
      'This person can no longer work on shared devices. An admin can send or save their work.',
    ),
  ),
  not_found: final(404, () =>
    i18n.t('This does not exist, or has been deleted'),
  ),
  link_unknown: final(404, () => i18n.t('This link is incomplete or mistyped')),
  link_ended: final(404, () =>
    i18n.t('This link has expired or has been withdrawn'),
  ),
  link_paused: final(404, () =>
    i18n.t('This link is paused until its shipment is submitted again'),
  ),
  already_deleted: final(409, () => i18n.t('This has been deleted')),
  id_taken: final(409, () =>
    i18n.t('This id already belongs to something else'),
  ),
  duplicate_tag: final(409, () => i18n.t('Already tagged in this shipment')),
  shipment_submitted: final(409, () =>
    i18n.t('This shipment has been submitted. An admin can reopen it.'),
  ),
  shipment_closed: final(409, () =>
    i18n.t('This shipment is closed and cannot be changed'),
  ),
  on_hold: final(409, () =>
    i18n.t(
      'This shipment is on hold, so neither it nor its photos can be removed. An admin can lift the hold.',
    ),
  ),
  shipment_not_submitted: final(409, () =>
    i18n.t('This shipment has not been submitted'),
  ),
  photos_due: passing(409, () =>
    i18n.t('Some photos have not been uploaded yet'),
  ),
  changed_meanwhile: final(409, () =>
    i18n.t('Someone else has changed this meanwhile'),
  ),
  job_ambiguous: final(409, () =>
    i18n.t(
      'Several shipments have this job number as their reference. Give the id of one as shipmentId.',
    ),
  ),
  job_taken: final(409, () => i18n.t('Another shipment has this job number')),
  job_started: final(409, () =>
    i18n.t('The kind of job cannot change, because the shipment has photos'),
  ),
  last_admin: final(409, () =>
    i18n.t('An organisation needs at least one admin'),
  ),
  last_master: final(409, () =>
    i18n.t('An organisation needs at least one master in use'),
  ),
  already_member: final(409, () =>
    i18n.t('You already belong to an organisation'),
  ),
  item_in_use: final(409, () =>
    i18n.t('A tag that holds values cannot change its kind'),
  ),
  in_use: final(409, () =>
    i18n.t('This is in use, so it can only be archived'),
  ),
  cursor_expired: final(410, () =>
    i18n.t('This cursor is no longer valid. Start again without one.'),
  ),
  too_large: final(413, () => i18n.t('This is too large to send')),
  not_an_image: final(415, () =>
    i18n.t('This file is not a JPEG, PNG, WebP or HEIC photo'),
  ),
  invalid: final(422, () => i18n.t('Some values are not valid')),
  invalid_code: final(422, () =>
    i18n.t('This link or code has expired or has already been used'),
  ),
  damaged_image: final(422, () => i18n.t('This photo is damaged or cut off')),
  hash_mismatch: passing(422, () =>
    i18n.t('The photo was damaged on its way to the server'),
  ),
  limit_reached: final(422, () => i18n.t('A limit has been reached')),
  incomplete: final(422, () =>
    i18n.t('Some required tags are missing or not valid'),
  ),
  too_often: passing(429, () =>
    i18n.t('Too many attempts. Wait a little and try again.'),
  ),
  pin_delayed: passing(429, () =>
    i18n.t('Too many wrong PINs. Wait a little and try again.'),
  ),
  server_error: passing(500, () =>
    i18n.t('Something went wrong on the server. Try again.'),
  ),
  reading_failed: passing(503, () =>
    i18n.t('The photo could not be read just now. Try again.'),
  ),
  unavailable: passing(503, () =>
    i18n.t('The server is busy or being repaired. Try again shortly.'),
  ),
  mail_unavailable: passing(503, () =>
    i18n.t(
      'Mail cannot be sent just now. Try again shortly, or tell your administrator.',
    ),
  ),
  /** Made by a client when no reply came, or one that is not our server's. */
  unreachable: passing(503, () =>
    i18n.t('The server cannot be reached just now. Try again.'),
  ),
  /** Made by a client for a refusal, or a shipment's status, that a later version of the server has added. */
  app_outdated: final(409, () => i18n.t('Update Stowshot to do this')),
  /** Made by a client for JSON that lacks what the route promises. */
  reply_unreadable: passing(502, () =>
    i18n.t("The server's reply could not be read. Update Stowshot."),
  ),
  storage_full: passing(507, () =>
    i18n.t('The server has run out of storage. Tell your administrator.'),
  ),
} satisfies Record<string, ProblemKind>;

export type ProblemCode = keyof typeof PROBLEMS;

export const PROBLEM_CODES = Object.keys(PROBLEMS) as ProblemCode[];

/** A value that a change would have replaced without its sender having seen it. */
export const conflictSchema = z.object({
  /** The name of a field, or the id of a tag item. */
  field: z.string(),
  stored: z.string().nullable(),
  /** Who last changed it, if anyone has. */
  byName: z.string().nullable(),
});
export type Conflict = z.infer<typeof conflictSchema>;

/** RFC 9457 problem details. */
export const problemSchema = z
  .object({
    status: z.int(),
    title: z.string(),
    detail: z.string(),
    code: z.enum(PROBLEM_CODES),
    /** A message for each field at fault, by its dotted path; for tags, by tag item id; for an import, by row. */
    fields: z.record(z.string(), z.string()).optional(),
    /** Set if a code is refused because its invitation has been accepted. */
    accepted: z.boolean().optional(),
    missing: z
      .array(z.object({ stepId: z.string(), tagItemId: z.string() }))
      .optional(),
    /** The steps that have too few photos, and how many more each needs. */
    missingPhotos: z
      .array(z.object({ stepId: z.string(), count: z.int() }))
      .optional(),
    conflicts: z.array(conflictSchema).optional(),
    /** A person's wrong PINs in a row on this device. */
    wrongTries: z.int().optional(),
    /** Before the next try. */
    waitSeconds: z.int().optional(),
    /** The server has no record of a shared device with the refused token's session, not even a revoked one. */
    unknownSession: z.boolean().optional(),
  })
  .meta({ id: 'Problem' });
export type Problem = z.infer<typeof problemSchema>;

type Particulars = Partial<Omit<Problem, 'status' | 'title' | 'code'>>;

export function problem(
  code: ProblemCode,
  particulars: Particulars = {},
): Problem {
  const { status, message } = PROBLEMS[code];
  const title = message();
  return {
    ...particulars,
    status,
    code,
    title,
    detail: particulars.detail ?? title,
  };
}

/** The detail of a problem that a device has kept, perhaps from someone with another language. An exact one stays as it came. */
export function detailInWords({
  code,
  title,
  detail,
}: Pick<Problem, 'code' | 'detail'> & { title?: string }): string {
  const { message } = PROBLEMS[code];
  return [title, ...inEveryLanguage(message)].includes(detail)
    ? message()
    : detail;
}

export function isRetryable({ code }: Problem): boolean {
  return PROBLEMS[code].retryable;
}

/** How every backend says no. */
export class ProblemError extends Error {
  readonly problem: Problem;

  constructor(code: ProblemCode, particulars?: Particulars) {
    const described = problem(code, particulars);
    super(described.detail);
    this.name = 'ProblemError';
    this.problem = described;
  }
}

/** Rules answer with a problem or null, so that a screen can ask; a backend enforces them with this. */
export function refuseIf(found: Problem | null): void {
  if (found) throw new ProblemError(found.code, found);
}

/** Parses input, or refuses it with a message for each field at fault. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { issues } = result.error;
  // Reversed, so that the first complaint about a field is the one that stays.
  const fields = issues
    .map(issue =>
      issue.code === 'unrecognized_keys'
        ? { ...issue, path: [...issue.path, issue.keys[0]] }
        : issue,
    )
    .filter(issue => issue.path.length > 0)
    .map(issue => [issue.path.join('.'), issue.message] as const)
    .reverse();
  throw new ProblemError('invalid', {
    detail: issues[0]?.message,
    fields: Object.fromEntries(fields),
  });
}
