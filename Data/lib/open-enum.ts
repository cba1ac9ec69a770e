import * as z from 'zod';

import type { Words } from './language/i18n';

/**
 * 'added later' never occurs as a value. It stands for all those that a later server may send, so that the
 * compiler asks each table and switch what to do with them.
 */
export type OrLater<Known extends string> = Known | 'added later';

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

/** A table's row for a value, or undefined for one that was added later. */
export function lookUp<Known extends string, Row>(
  table: Readonly<Record<Known, Row>>,
  value: NoInfer<OrLater<Known>>,
): Row | undefined {
  return Object.hasOwn(table, value) ? table[value as Known] : undefined;
}

/** The best words that there are for a value that was added later: "On hold" for `on_hold`. */
export function spellOut(value: string): string {
  const words = value.replaceAll('_', ' ');
  return words.charAt(0).toUpperCase() + words.slice(1);
}
