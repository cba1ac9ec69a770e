import { useLayoutEffect, useRef, useState } from 'react';

import {
  dealReading,
  fillOutcome,
  NOT_FOUND_IN_PHOTO,
  type Quantity,
  type Reading,
  type TagItem,
  type TagSettings,
  type TagSource,
} from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { useDevice } from '@app/device';

export type FillField = Pick<TagItem, 'id' | 'kind' | 'label'> & TagSettings;

interface FillableForm {
  fields: readonly FillField[];
  getValue: (fieldId: string) => string;
  getQuantity?: (fieldId: string) => Quantity | undefined;
  setValue: (fieldId: string, value: string, source: TagSource) => void;
}

/** What was last read for a field. */
interface Note {
  /** Null if nothing was found. */
  read: string | null;
  source: TagSource;
  /** What the field held at the time. */
  before: string;
  /** The field held something else, and the person has yet to choose. */
  asking: boolean;
  reading?: Reading;
}

export interface Fills {
  notes: Record<string, Note | undefined>;
  /** Fills the field if it is empty, and otherwise asks. */
  offer: (field: FillField, read: string, source: TagSource) => void;
  offerReading: (reading: Reading) => void;
  /** Offers a code's values, by field id. Fields that got one of the `withdrawn` values first go back to what they held. */
  offerCode: (values: Record<string, string>, withdrawn: string[]) => void;
  /** Answers a field's note: with the value to use, or with none to keep what is there. */
  answer: (fieldId: string, value?: string) => void;
  clear: () => void;
}

/** Puts values that were read from a photo into a form, never overwriting without asking. */
export function useFills(form: FillableForm): Fills {
  const device = useDevice();
  const [notes, setNotes] = useState<Fills['notes']>({});
  // A reply is judged against the form as it is by then, since people type while they wait.
  const latest = useRef(form);
  useLayoutEffect(() => {
    latest.current = form;
  });

  function offer(
    { id, kind }: FillField,
    read: string | null,
    source: TagSource,
    {
      reading,
      before = latest.current.getValue(id),
    }: Partial<Pick<Note, 'reading' | 'before'>> = {},
  ): void {
    const outcome = fillOutcome(kind, before, read);
    if (read !== null && outcome === 'fill')
      latest.current.setValue(id, read, source);
    setNotes(held => ({
      ...held,
      [id]: {
        read,
        source,
        before,
        reading,
        asking: outcome === 'askToReplace',
      },
    }));
  }

  function offerReading(reading: Reading): void {
    const { fields, getValue, getQuantity } = latest.current;
    const dealt = dealReading(
      reading,
      fields.map(field => ({
        ...field,
        value: getValue(field.id),
        quantity: getQuantity?.(field.id),
      })),
    );
    for (const field of fields) {
      const read = dealt.get(field.id);
      if (read !== undefined) offer(field, read, 'ai', { reading });
    }
    if ([...dealt.values()].some(read => read !== null))
      device.vibrate('success');
    else notify(NOT_FOUND_IN_PHOTO(), 'waiting');
  }

  const offerCode: Fills['offerCode'] = (values, withdrawn) => {
    const { fields, getValue, setValue } = latest.current;
    for (const field of fields) {
      const { id } = field;
      const note = notes[id];
      let before = getValue(id);
      if (note?.read && withdrawn.includes(note.read)) {
        setNotes(held => ({ ...held, [id]: undefined }));
        if (before === note.read && before !== note.before) {
          before = note.before;
          setValue(id, before, 'manual');
        }
      }
      const read = values[id];
      if (read !== undefined) offer(field, read, 'qr', { before });
    }
  };

  function answer(fieldId: string, value?: string): void {
    const note = notes[fieldId];
    if (!note) return;
    if (value !== undefined) form.setValue(fieldId, value, note.source);
    setNotes(held => ({ ...held, [fieldId]: { ...note, asking: false } }));
  }

  return {
    notes,
    offer,
    offerReading,
    offerCode,
    answer,
    clear: () => setNotes({}),
  };
}
