import { useState } from 'react';

import type { Damage } from '@stowshot/data';

export interface DamageDraft {
  /** What the form shows: the saved mark, unless it has been edited here. */
  value: Damage | null;
  changed: boolean;
  /** The saved mark as it was when editing began. */
  seen: Damage | null | undefined;
  setMarked: (marked: boolean) => void;
  setNote: (note: string) => void;
}

/** A photo's damage mark while it is edited. Unticking by mistake does not lose the note. */
export function useDamageDraft(saved: Damage | null): DamageDraft {
  const [marked = saved !== null, setMarked] = useState<boolean>();
  const [note = saved?.note ?? '', setNote] = useState<string>();
  const [seen, setSeen] = useState<Damage | null>();
  const begin = (): void => setSeen(seen === undefined ? saved : seen);
  const value = marked ? { note } : null;
  return {
    value,
    changed: value?.note.trim() !== saved?.note,
    seen,
    setMarked(next) {
      begin();
      setMarked(next);
    },
    setNote(next) {
      begin();
      setNote(next);
    },
  };
}
