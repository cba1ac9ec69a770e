import { useState } from 'react';

import type { Damage } from '@stowshot/data';

export interface DamageDraft {
  /** What the form shows: the saved mark, unless it has been edited here. */
  value: Damage | null;
  changed: boolean;
  setMarked: (marked: boolean) => void;
  setNote: (note: string) => void;
}

/** A photo's damage mark while it is edited. Unticking by mistake does not lose the note. */
export function useDamageDraft(saved: Damage | null): DamageDraft {
  const [marked = saved !== null, setMarked] = useState<boolean>();
  const [note = saved?.note ?? '', setNote] = useState<string>();
  const value = marked ? { note } : null;
  return {
    value,
    changed: value?.note.trim() !== saved?.note,
    setMarked,
    setNote,
  };
}
