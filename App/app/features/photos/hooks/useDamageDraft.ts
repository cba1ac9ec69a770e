import { shallowEqual } from 'react-redux';

import {
  type Damage,
  type DamageEdit,
  damageEditSchema,
  parseOrRefuse,
} from '@stowshot/data';

import { useDraftState } from '@app/components/Editor';

interface Fields {
  note: string;
  type: Damage['type'];
  /** As typed. */
  count: string;
}

export interface DamageDraft {
  /** What the form shows: the saved mark, unless it has been edited here. */
  value: Fields | null;
  errors: Partial<Record<keyof Fields, string>>;
  changed: boolean;
  /** The saved mark as it was when editing began. */
  seen: Damage | null;
  setMarked: (marked: boolean) => void;
  setFields: (fields: Partial<Fields>) => void;
  /** The mark to save. It throws if there are errors. */
  toMark: () => DamageEdit | null;
  /** Starts afresh from the saved mark. */
  reset: () => void;
}

interface Edit extends Partial<Fields> {
  marked?: boolean;
  seen?: Damage | null;
}

// The type is not checked, since a saved one may be from a later version.
const typedSchema = damageEditSchema.omit({ type: true });

function fieldsOf(mark: Damage | null): Fields {
  const { note = '', type, count = '' } = mark ?? {};
  return { note, type, count: String(count) };
}

/** A photo's damage mark while it is edited. Unticking by mistake does not lose what was entered. */
export function useDamageDraft(saved: Damage | null): DamageDraft {
  const [edit, setEdit] = useDraftState<Edit>('damage', {});
  // Once editing has begun, a colleague's change does not alter the form: clearing the mark would hide the typed note.
  const { seen = saved, marked = seen !== null, ...edited } = edit;
  const fields = { ...fieldsOf(seen), ...edited };
  const { type } = fields;
  const [note, count] = [fields.note.trim(), fields.count.trim()];
  const typed = {
    note,
    count: /^\d+$/.test(count) ? Number(count) : count || null,
  };
  const differsFrom = (mark: Damage | null): boolean =>
    marked
      ? !mark || !shallowEqual({ note, type, count }, fieldsOf(mark))
      : !!mark;
  const issues = typedSchema.safeParse(typed).error?.issues ?? [];
  return {
    value: marked ? fields : null,
    errors: Object.fromEntries(
      issues.map(({ path, message }) => [String(path[0]), message]),
    ),
    changed: differsFrom(seen) && differsFrom(saved),
    seen,
    setMarked: next => setEdit(held => ({ seen, ...held, marked: next })),
    setFields: next => setEdit(held => ({ seen, ...held, ...next })),
    toMark: () =>
      marked
        ? { ...parseOrRefuse(typedSchema, typed), type: type ?? null }
        : null,
    reset: () => setEdit({}),
  };
}
