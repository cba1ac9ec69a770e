import { useRef, useState } from 'react';
import type { FieldPath, FieldValues, PathValue } from 'react-hook-form';

import {
  changedSettings,
  type Conflict,
  ProblemError,
  type SettingValues,
  type Sides,
  sidesOf,
} from '@stowshot/data';

import { useDraftForm, useDraftState } from '@app/components/Editor';
import type { ServerForm, ServerFormOptions } from '@app/hooks/useServerForm';

import { useSettingsForm } from './useSettingsForm';

/** What a refused Save asks: whose value each of these fields is to have. */
export interface CrossingQuestion {
  crossed: (Conflict & Sides)[];
  /** Puts that side's values into the form, ready to be saved again. */
  choose: (side: keyof Sides) => void;
  dismiss: () => void;
}

interface RecordFormOptions<Values, Parsed, Stored> extends Omit<
  ServerFormOptions<Values, Parsed>,
  'send'
> {
  /** Undefined for a new one. */
  record: Stored | undefined;
  /** Gives the stored record, also if an earlier try has made it. */
  create: (values: Parsed) => Promise<Stored>;
  update: (
    edit: Partial<Parsed> & { was: Partial<Stored> },
  ) => Promise<unknown>;
  notice: string;
}

/** The form of a record that a colleague may be editing too. Its Save replaces nothing of theirs unseen. */
export function useRecordForm<
  Values extends FieldValues,
  Parsed extends FieldValues,
  Stored extends SettingValues,
>({
  record,
  create,
  update,
  ...options
}: RecordFormOptions<Values, Parsed, Stored>): {
  form: ServerForm<Values, Parsed>;
  question: CrossingQuestion;
} {
  // `record` follows the server, but the form goes on showing what it was opened with.
  const [opened] = useDraftState('record', record);
  const seen = useRef(opened);
  const hasTried = useRef(false);
  const [crossed, setCrossed] = useState<CrossingQuestion['crossed']>([]);

  async function send(values: Parsed): Promise<unknown> {
    if (!seen.current) {
      const isRepeat = hasTried.current;
      hasTried.current = true;
      const stored = await create(values);
      // If only the reply to an earlier Save was lost, the record lacks what was typed since.
      if (!isRepeat) return stored;
      seen.current = stored;
    }
    const before = seen.current;
    const fields = changedSettings(before, values);
    const changedIn = <Source extends SettingValues>(
      source: Source,
    ): Partial<Source> =>
      Object.fromEntries(
        fields.map(field => [field, source[field]]),
      ) as Partial<Source>;
    try {
      return await update({ ...changedIn(values), was: changedIn(before) });
    } catch (error) {
      if (!(error instanceof ProblemError && error.problem.conflicts))
        throw error;
      const { code, detail, conflicts } = error.problem;
      setCrossed(
        conflicts.map(each => ({ ...each, ...sidesOf(each, before, values) })),
      );
      // Thrown without its `fields`, which the form would mark as wrongly filled in.
      throw new ProblemError(code, { detail });
    }
  }
  const form = useSettingsForm({ ...options, send });
  // A later server may hold a value that this form cannot show, and would refuse without a word.
  const isBeyondThisApp =
    record && !options.schema.safeParse(options.defaultValues).success;
  const submit = isBeyondThisApp
    ? () => Promise.reject(new ProblemError('app_outdated'))
    : form.submit;
  useDraftForm('fields', form);

  function choose(side: keyof Sides): void {
    for (const { field, theirs, [side]: chosen } of crossed) {
      seen.current &&= { ...seen.current, [field]: theirs };
      const name = field as FieldPath<Values>;
      // A form holds a typed number as text.
      const isTyped = typeof form.getValues(name) === 'string';
      const value = (isTyped ? String(chosen) : chosen) as PathValue<
        Values,
        typeof name
      >;
      form.setValue(name, value, { shouldDirty: true });
    }
    setCrossed([]);
  }
  return {
    form: { ...form, submit },
    question: { crossed, choose, dismiss: () => setCrossed([]) },
  };
}
