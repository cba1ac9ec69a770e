import { problemInWords } from '@app/utils/keptProblem';

import type { Change, Entry } from '../operation/entry';
import type { Operation } from '../operation/operation';
import * as operations from '../operations';

export type Operations = typeof operations;

const BY_KIND: Record<keyof Operations, Operation> = operations;

export function operationOf({ kind }: Pick<Change, 'kind'>): Operation {
  return BY_KIND[kind as keyof Operations];
}

export function subjectsOf(change: Change): string[] {
  return operationOf(change).touches(change);
}

/** Undefined unless the entry has been refused. */
export function refusalInWords(entry: Entry): string | undefined {
  return (
    entry.refusal &&
    (operationOf(entry).explain?.(entry) ?? problemInWords(entry.refusal))
  );
}

export function isShown(entry: Entry): boolean {
  return !entry.refusal || !!operationOf(entry).showsWhenRefused;
}
