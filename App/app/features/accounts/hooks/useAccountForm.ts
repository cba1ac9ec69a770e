import { useState } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import * as z from 'zod';

import type { FormFieldProps } from '@app/components/TextField';
import {
  type ServerFormOptions,
  useServerForm,
} from '@app/hooks/useServerForm';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { problemOf } from '@app/utils/problemOf';

export interface Submission {
  submit: () => void;
  busy: boolean;
  failure: string | null;
}

interface AccountForm<Values extends FieldValues, Parsed> extends Submission {
  getValues: () => Values;
  /** A field's props. Enter moves on to the next empty field, or else sends the form. */
  field: (
    name: FieldPath<Values>,
  ) => Omit<FormFieldProps<Values, Parsed>, 'label'>;
}

/** List `defaultValues` in the order in which the fields are shown. */
export function useAccountForm<
  Values extends FieldValues,
  Parsed extends FieldValues,
>(options: ServerFormOptions<Values, Parsed>): AccountForm<Values, Parsed> {
  const form = useServerForm(options);
  const [failure, setFailure] = useState<string | null>(null);
  const names = Object.keys(options.defaultValues) as FieldPath<Values>[];
  // On anything smaller, the keyboard would rise over the words that explain the form.
  const onDesk = useWidthClass() === 'desk';
  const firstEmpty = names.find(name => !options.defaultValues[name]);
  const busy = form.formState.isSubmitting;

  function submit(): void {
    if (busy) return;
    setFailure(null);
    form
      .submit()
      .catch((error: unknown) => setFailure(problemOf(error).detail));
  }

  return {
    submit,
    busy,
    failure,
    getValues: form.getValues,
    field(name) {
      const later = names.slice(names.indexOf(name) + 1);
      return {
        control: form.control,
        name,
        autoFocus: onDesk && name === firstEmpty,
        enterKeyHint: later.length > 0 ? 'next' : 'go',
        onSubmitEditing() {
          const empty = later.find(other => !form.getValues(other));
          if (empty) form.setFocus(empty);
          else submit();
        },
      };
    },
  };
}

/** For a form that is only its button. */
export function useFieldlessForm(send: () => unknown): Submission {
  return useAccountForm({ schema: z.object({}), defaultValues: {}, send });
}
