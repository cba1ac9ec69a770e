import { useState } from 'react';

import {
  checkedNumbers,
  type Finding,
  joinPieces,
  type Reading,
  type TagItem,
  tagValueError,
  toNumberKey,
} from '@stowshot/data';

import type { Fills } from '@app/features/reading/hooks/useFills';

import type { TagDraft } from './useTagDraft';

/** Lines from Read text, or the parts of a code that had no field. */
interface Chips {
  source: 'ocr' | 'qr';
  values: string[];
  /** The device's reading of the photo's numbers. */
  reading?: Reading;
}

export interface Tray extends Chips {
  /** Where a tapped chip goes: the field last chosen, or else the first empty one. */
  target: TagItem | undefined;
  /** Whole, valid numbers, which come before the other chips. */
  numbers: Finding[];
  /** The chips that a field now holds. */
  used: string[];
  aimAt: (fieldId: string) => void;
  show: (source: Chips['source'], values: string[], reading?: Reading) => void;
  /** Shows a reading that nobody asked for, if the form is untouched and a field lacks one of its numbers. */
  suggest: (reading: Reading) => void;
  drop: (value: string) => void;
  /** A number goes to a field of its kind, whichever field is the `target`. */
  dropNumber: (number: Finding) => void;
  close: () => void;
}

/** The tray's name among the parts of the form. */
export const TRAY = 'tray';

const NO_CHIPS: Chips = { source: 'ocr', values: [] };

export function useChipTray(
  fields: readonly TagItem[],
  draft: TagDraft,
  fills: Fills,
  showFields: (ids: string[]) => void,
): Tray {
  const [chips, setChips] = useState(NO_CHIPS);
  /**
   * The field that gets the next chip. `after` is the chip that moved on to it, if the person did not choose the field.
   */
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

  function dropNumber({ kind, value }: Finding): void {
    const takers = fields.filter(field => field.kind === kind);
    if (takers.some(({ id }) => draft.values[id] === value)) return;
    const taker =
      takers.find(field => field === target) ??
      takers.find(isEmpty) ??
      takers[0];
    if (!taker) return;
    fills.offer(taker, value, 'ocr');
    setAim(undefined);
    showFields([TRAY, taker.id]);
  }

  function suggest(reading: Reading): void {
    const isWanted = checkedNumbers(reading).some(({ kind }) =>
      fields.some(field => field.kind === kind && isEmpty(field)),
    );
    // The tray would push the field that is being typed in under the keyboard.
    const isUntouched = draft.changes.length === 0 && chips.values.length === 0;
    if (isWanted && isUntouched) setChips({ ...NO_CHIPS, reading });
  }

  const numbers = chips.reading ? checkedNumbers(chips.reading) : [];
  const wholes = numbers.map(({ value }) => value);
  const values = chips.values.filter(
    line => !wholes.some(whole => toNumberKey(whole) === toNumberKey(line)),
  );
  return {
    ...chips,
    values,
    numbers,
    target,
    used: [...wholes, ...values].filter(chip =>
      Object.values(draft.values).includes(chip),
    ),
    aimAt: fieldId => setAim({ fieldId }),
    drop,
    dropNumber,
    suggest,
    show: (source, values, reading) => setChips({ source, values, reading }),
    close: () => setChips(NO_CHIPS),
  };
}
