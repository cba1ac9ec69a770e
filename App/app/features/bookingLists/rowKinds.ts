import { lookUp, type PlannedRow } from '@stowshot/data';

import type { Tone } from '@app/theme';

/** In the order in which a preview lists its rows: what needs a look comes first. */
export const ROW_KINDS = {
  choose: { badge: 'Question', chip: 'Questions', tone: 'waiting' },
  bad: { badge: 'Fault', chip: 'Faults', tone: 'wrong' },
  update: { badge: 'Changed', chip: 'Changed', tone: 'accent' },
  locked: { badge: 'Too late', chip: 'Too late', tone: 'waiting' },
  note: { badge: 'Set aside', chip: 'Set aside', tone: 'muted' },
  new: { badge: 'New', chip: 'New', tone: 'done' },
  same: { badge: 'Already here', chip: 'Already here', tone: 'muted' },
} as const satisfies Record<
  string,
  { badge: string; chip: string; tone: Tone }
>;
export type RowKind = keyof typeof ROW_KINDS;

export function kindOf({ action, leftOut, targets }: PlannedRow): RowKind {
  if (leftOut || !lookUp(ROW_KINDS, action)) return 'note';
  const asks =
    action === 'update' && targets[0]?.changes.some(({ edited }) => edited);
  return asks ? 'choose' : (action as RowKind);
}
