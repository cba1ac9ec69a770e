import type { ReactElement } from 'react';

import { endpoints } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { Sheet } from '@app/components/Sheet';
import { FormField } from '@app/components/TextField';
import { useServerForm } from '@app/hooks/useServerForm';
import { problemOf } from '@app/utils/problemOf';

import { EMAIL_INPUT } from '../inputs';

const schema = endpoints.inviteUser.input.pick({ email: true });

interface AddressSheetProps {
  email: string;
  note: string | undefined;
  send: (email: string) => Promise<unknown>;
  onClose: () => void;
}

/** Has a mail sent again, to its address as corrected. */
export function AddressSheet({
  email,
  note,
  send,
  onClose,
}: AddressSheetProps): ReactElement {
  const form = useServerForm({
    schema,
    defaultValues: { email },
    send: values => send(values.email).then(onClose),
  });
  const { isSubmitting } = form.formState;
  const submit = (): void => {
    if (isSubmitting) return;
    form
      .submit()
      .catch((error: unknown) =>
        form.setError('email', { message: problemOf(error).detail }),
      );
  };

  return (
    <Sheet
      visible
      title="Correct the address"
      onClose={onClose}
      footer={
        <Button
          large
          icon="email-outline"
          label="Send again"
          busy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <Group form footer={note}>
        <FormField
          {...EMAIL_INPUT}
          autoComplete="off"
          autoFocus
          control={form.control}
          name="email"
          returnKeyType="send"
          onSubmitEditing={submit}
        />
      </Group>
    </Sheet>
  );
}
