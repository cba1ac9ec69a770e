import type { Damage } from '@stowshot/data';

import { useDraftState } from '@app/components/Editor';

export interface DamageDraft {
  /** What the form shows: the saved mark, unless it has been edited here. */
  value: Damage | null;
  changed: boolean;
  /** The saved mark as it was when editing began. */
  seen: Damage | null;
  setMarked: (marked: boolean) => void;
  setNote: (note: string) => void;
  /** Starts afresh from the saved mark. */
  reset: () => void;
}

interface Edit {
  marked?: boolean;
  note?: string;
  seen?: Damage | null;
}

/** A photo's damage mark while it is edited. Unticking by mistake does not lose the note. */
export function useDamageDraft(saved: Damage | null): DamageDraft {
  const [edit, setEdit] = useDraftState<Edit>('damage', {});
  // Once editing has begun, a colleague's change does not alter the form: clearing the mark would hide the typed note.
  const {
    seen = saved,
    marked = seen !== null,
    note = seen?.note ?? '',
  } = edit;
  const value = marked ? { note } : null;
  const differsFrom = (mark: Damage | null): boolean =>
    value?.note.trim() !== mark?.note;
  return {
    value,
    changed: differsFrom(seen) && differsFrom(saved),
    seen,
    setMarked: next => setEdit(held => ({ seen, ...held, marked: next })),
    setNote: next => setEdit(held => ({ seen, ...held, note: next })),
    reset: () => setEdit({}),
  };
}
