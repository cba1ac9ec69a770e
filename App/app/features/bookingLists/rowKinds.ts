import { i18n, lookUp, type PlannedRow, type Words } from '@stowshot/data';

import type { Tone } from '@app/theme';

interface Look {
  badge: Words;
  /** Only where the filter's word differs from the badge's. */
  chip?: Words;
  tone: Tone;
}

/** In the order in which a preview lists its rows: what needs a look comes first. */
export const ROW_KINDS = {
  choose: {
    badge: () => i18n.t('Question'),
    chip: () => i18n.t('Questions'),
    tone: 'waiting',
  },
  bad: {
    badge: () => i18n.t({ id: 'Fault [in a row of a list]', message: 'Fault' }),
    chip: () => i18n.t({ id: 'Faults [in rows of a list]', message: 'Faults' }),
    tone: 'wrong',
  },
  update: {
    badge: () => i18n.t({ id: 'Changed [rows of a list]', message: 'Changed' }),
    tone: 'accent',
  },
  locked: {
    badge: () =>
      i18n.t({
        id: 'Too late [the shipment has been submitted]',
        message: 'Too late',
      }),
    tone: 'waiting',
  },
  note: {
    badge: () =>
      i18n.t({ id: 'Set aside [rows of a list]', message: 'Set aside' }),
    tone: 'muted',
  },
  new: {
    badge: () => i18n.t({ id: 'New [rows of a list]', message: 'New' }),
    tone: 'done',
  },
  same: {
    badge: () =>
      i18n.t({ id: 'Already here [rows of a list]', message: 'Already here' }),
    tone: 'muted',
  },
} as const satisfies Record<string, Look>;
export type RowKind = keyof typeof ROW_KINDS;

export function chipLabelOf(kind: RowKind): string {
  const { badge, chip = badge }: Look = ROW_KINDS[kind];
  return chip();
}

export function kindOf({ action, leftOut, targets }: PlannedRow): RowKind {
  if (leftOut || !lookUp(ROW_KINDS, action)) return 'note';
  const asks =
    action === 'update' && targets[0]?.changes.some(({ edited }) => edited);
  return asks ? 'choose' : (action as RowKind);
}
