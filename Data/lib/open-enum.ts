import * as z from 'zod';

import type { Words } from './language/i18n';
import { type OrLater } from './look-up';

/** An enum in a reply. Phones update later than servers, so it also passes values that this version does not know. */
export function openEnum<const Known extends string>(
  known: readonly Known[],
  error?: Words,
): z.ZodType<OrLater<Known>, OrLater<Known>> {
  const text: z.ZodType = z.string({ error }).meta({ enum: known });
  return text as z.ZodType<OrLater<Known>, OrLater<Known>>;
}

/** For an enum in a reply whose later values can all pass as one that this version knows. */
export function orElse<Known extends string>(
  schema: NoInfer<z.ZodType<Known, Known>> & { options: Known[] },
  fallback: NoInfer<Known>,
): z.ZodType<Known, Known> {
  return schema.catch(fallback).meta({ type: 'string', enum: schema.options });
}
