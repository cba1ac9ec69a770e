import { useState } from 'react';

import { joinPieces, type TagItem, tagValueError } from '@stowshot/data';

import type { Fills } from '@app/features/reading/hooks/useFills';

import type { TagDraft } from './useTagDraft';

/** Lines from Read text, or the parts of a code that had no field. */
interface Chips {
  source: 'ocr' | 'qr';
  values: string[];
}

export interface Tray extends Chips {
  /** Where a tapped chip goes: the field last chosen, or else the first empty one. */
  target: TagItem | undefined;
  /** The chips that a field now holds. */
  used: string[];
  aimAt: (fieldId: string) => void;
  show: (source: Chips['source'], values: string[]) => void;
  drop: (value: string) => void;
  close: () => void;
}

/** The tray's name among the parts of the form. */
export const TRAY = 'tray';

const NO_CHIPS: Chips = { source: 'ocr', values: [] };

export function useChipTray(
  fields: readonly TagItem[],
  draft: TagDraft,
  fills: Fills,
): Tray {
  const [chips, setChips] = useState(NO_CHIPS);
  /** `after` is the chip that moved the aim on, if the person did not choose the field. */
  const [aim, setAim] = useState<{ fieldId: string; after?: string }>();
  const isEmpty = ({ id }: TagItem): boolean => !draft.values[id];
  const target =
    fields.find(({ id }) => id === aim?.fieldId) ??
    fields.find(isEmpty) ??
    fields[0];

  function drop(chip: string): void {
    // Gloves tap twice, and the second tap would fill the next field with the same text.
    const repeated =
      chip === aim?.after &&
      fields.some(
        ({ id }) => draft.values[id]?.endsWith(chip) || fills.notes[id]?.asking,
      );
    if (!target || repeated) return;
    const edit = draft.edits[target.id];
    const follows = chips.source === 'ocr' && edit?.source === 'ocr';
    const joined = follows ? joinPieces(target.kind, edit.value, chip) : null;
    if (joined === null) fills.offer(target, chip, chips.source);
    else {
      draft.setValue(target.id, joined, chips.source);
      // Closes a "Replace?" about a wrong chip that was tapped between two pieces.
      fills.answer(target.id);
    }

    const nextEmpty = fields.slice(fields.indexOf(target) + 1).find(isEmpty);
    const next =
      nextEmpty && !tagValueError(target, joined ?? chip) ? nextEmpty : target;
    setAim({ fieldId: next.id, after: chip });
  }

  return {
    ...chips,
    target,
    used: chips.values.filter(chip =>
      Object.values(draft.values).includes(chip),
    ),
    aimAt: fieldId => setAim({ fieldId }),
    drop,
    show: (source, values) => setChips({ source, values }),
    close: () => setChips(NO_CHIPS),
  };
}
