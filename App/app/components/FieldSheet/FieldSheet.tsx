import type { ReactElement } from 'react';
import * as z from 'zod';

import { i18n } from '@stowshot/data';

import { type Action, Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { Sheet } from '@app/components/Sheet';
import { FormField, type TextFieldProps } from '@app/components/TextField';
import { useServerForm } from '@app/hooks/useServerForm';
import { problemOf } from '@app/utils/problemOf';

interface FieldSheetProps {
  title: string;
  input: TextFieldProps;
  value: string;
  schema: z.ZodType<string, string>;
  note?: string;
  action?: Omit<Action, 'onPress'>;
  send: (value: string) => Promise<unknown>;
  onClose: () => void;
}

/** Edits one line of text. It closes once that is sent, and shows any failure beside it. */
export function FieldSheet({
  title,
  input,
  value,
  schema,
  note,
  action = { label: i18n.t('Save') },
  send,
  onClose,
}: FieldSheetProps): ReactElement {
  const form = useServerForm({
    schema: z.object({ value: schema }),
    defaultValues: { value },
    send: values => send(values.value).then(onClose),
  });
  const { isSubmitting } = form.formState;
  const submit = (): void => {
    if (isSubmitting) return;
    form
      .submit()
      .catch((error: unknown) =>
        form.setError('value', { message: problemOf(error).detail }),
      );
  };

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button large {...action} busy={isSubmitting} onPress={submit} />}
    >
      <Group form footer={note}>
        <FormField
          {...input}
          autoComplete="off"
          autoFocus
          control={form.control}
          name="value"
          onSubmitEditing={submit}
        />
      </Group>
    </Sheet>
  );
}
