import * as z from 'zod';

import { i18n, type Words } from '../language/i18n';
import { LIMITS } from '../limits';
import {
  countSchema,
  idSchema,
  notACount,
  optionalLineSchema,
} from '../model/fields';
import type { Role } from '../model/user';

/**
 * `anyone` needs no sign-in and `account` no organisation. A role admits active members of that rank or higher. A shared
 * device ranks as an operator, and `device` admits nobody else. An API key ranks as its role, and has no account.
 */
export type Access = 'anyone' | 'account' | 'device' | Role;

/** One HTTP route. The server's router, the app's client and the OpenAPI document are all built from these. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Under /api. Each `:name` is filled from the input field of that name. */
  path: string;
  access: Access;
  summary: string;
  /** The path's fields and, beside them, the query of a GET or else the body. */
  input: z.ZodObject;
  /** The body is multipart, with the file in the field `image`. */
  takesImage?: true;
  /** The body is the file in the field `csv`, which may be a workbook, and the input goes in the query. */
  takesCsv?: true;
  /** Where its JSON may be larger than usual. */
  bodyBytes?: number;
  /** The reply's JSON. Without this or `fileType`, the reply has no body. */
  reply?: z.ZodType;
  /** The reply is sent only for `Prefer: return=representation`. Others get 204. */
  repliesOnRequest?: true;
  /** It can wait on a device. The header `Done-At` says since when, and `On-Behalf-Of` whose work an admin is sending. */
  forColleagues?: true;
  /** An `account` route that also admits a shared device, which has no account to change. */
  forDevices?: true;
  /** A shared device may leave out `On-Behalf-Of`, which its other writes need. */
  workerOptional?: true;
  /** The media type of the file that the route serves. */
  fileType?: string;
  /** Where success is not 200, or 204 for no body. */
  status?: 201 | 202;
}

export const noInput = z.object({});
export const byId = z.object({ id: idSchema });
/** The sender may choose a new record's id, which makes the request safe to repeat. */
export const chosenId = { id: idSchema.optional() };

export function switchSchema(
  name: string,
): z.ZodDefault<ReturnType<typeof z.stringbool>> {
  return z
    .stringbool({
      error: () => i18n.t('{name} must be true or false', { name }),
    })
    .default(false);
}

export const searchSchema = optionalLineSchema(
  () => i18n.t({ id: 'Search [the text to search for]', message: 'Search' }),
  LIMITS.searchLength,
).optional();

export const flaggedSchema = z
  .literal('true', {
    error: () =>
      i18n.t('Flagged can only be "true". Leave it out to list everything.'),
  })
  .optional()
  .meta({
    description:
      'Only those with an exception: damage, a failed check or a mismatch.',
  });

/** A whole number in a query, where it arrives as text. */
export function queryCountSchema(
  label: Words,
  most: number,
  least = 1,
): z.ZodType<number, number> {
  return z.coerce
    .number<number>({ error: notACount(label, most, least) })
    .pipe(countSchema(label, most, least));
}

/** Up to a page of ids in a query, separated by commas. */
export function queryIdsSchema(tooMany: Words): z.ZodType<string[], string> {
  return z
    .string({ error: () => i18n.t('Ids must be separated by commas') })
    .transform(ids => ids.split(','))
    .pipe(z.array(idSchema).max(LIMITS.pageRows, { error: tooMany }));
}

export const pageInput = z.object({
  limit: queryCountSchema(
    () => i18n.t({ id: 'Limit [rows on a page]', message: 'Limit' }),
    LIMITS.pageRows,
  ).default(50),
  cursor: optionalLineSchema(
    () => i18n.t({ id: 'Cursor [a place in a list]', message: 'Cursor' }),
    500,
  ).optional(),
});

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
