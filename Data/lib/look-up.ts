// Reading an enum of a reply, which may hold a value that only a later server knows. open-enum.ts has the schemas.

/**
 * 'added later' never occurs as a value. It stands for all those that a later server may send, so that the
 * compiler asks each table and switch what to do with them.
 */
export type OrLater<Known extends string> = Known | 'added later';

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
