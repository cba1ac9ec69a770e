import { useEffect } from 'react';
import { zodResolver } from '@hookform/resolvers/zod';
import {
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type Mode,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';

import { ProblemError } from '@stowshot/data';

import { useLanguage } from '@app/language';

export interface ServerFormOptions<Values, Parsed> {
  schema: z.ZodType<Parsed, Values>;
  defaultValues: NoInfer<Values>;
  /** When the fields are first checked; by default, on submitting. */
  mode?: Mode;
  /** An edit sends only `changed`, so that a colleague's edit of another field survives. */
  send: (values: Parsed, changed: Partial<Parsed>) => unknown;
}

export type ServerForm<Values extends FieldValues, Parsed> = UseFormReturn<
  Values,
  unknown,
  Parsed
> & {
  /** Checks and sends. It throws only a refusal that belongs beside no field. */
  submit: () => Promise<void>;
};

/** A form checked by a route's own schema, which shows the server's complaints beside their fields. */
export function useServerForm<
  Values extends FieldValues,
  Parsed extends FieldValues,
>({
  schema,
  defaultValues,
  mode = 'onSubmit',
  send,
}: ServerFormOptions<Values, Parsed>): ServerForm<Values, Parsed> {
  const form = useForm<Values, unknown, Parsed>({
    resolver: zodResolver(schema),
    mode,
    defaultValues: defaultValues as DefaultValues<Values>,
  });

  // Errors are stored as text, so a new language needs the fields checked again. The server's errors have no `type`,
  // and stay.
  const language = useLanguage();
  const { getValues, getFieldState, trigger } = form;
  useEffect(() => {
    const names = Object.keys(getValues()) as FieldPath<Values>[];
    const atFault = names.filter(name => getFieldState(name).error?.type);
    if (atFault.length > 0) void trigger(atFault);
  }, [language, getValues, getFieldState, trigger]);

  function changedOf(values: Parsed): Partial<Parsed> {
    const before = schema.safeParse(form.formState.defaultValues).data;
    return Object.fromEntries(
      Object.entries(values).filter(
        ([name, value]) =>
          JSON.stringify(value) !== JSON.stringify(before?.[name]),
      ),
    ) as Partial<Parsed>;
  }

  const submit = form.handleSubmit(async values => {
    try {
      await send(values, changedOf(values));
    } catch (error) {
      const fields = error instanceof ProblemError ? error.problem.fields : {};
      const complaints = (
        Object.entries(fields ?? {}) as [FieldPath<Values>, string][]
      ).filter(([name]) => form.getValues(name) !== undefined);
      if (complaints.length === 0) throw error;
      complaints.forEach(([name, message], index) =>
        form.setError(name, { message }, { shouldFocus: index === 0 }),
      );
    }
  });
  return { ...form, submit: () => submit() };
}
