import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import * as z from 'zod';

import {
  erasureReasonSchema,
  i18n,
  isReferenceTyped,
  LIMITS,
} from '@stowshot/data';

import { type Action, Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { InlineMessage } from '@app/components/InlineMessage';
import { Sheet } from '@app/components/Sheet';
import { Text } from '@app/components/Text';
import { FormField } from '@app/components/TextField';
import { useServerForm } from '@app/hooks/useServerForm';
import { space } from '@app/theme';
import { problemOf } from '@app/utils/problemOf';

interface RemovalSheetProps {
  title: string;
  /** What will go. */
  message: string;
  reference: string;
  asksReason?: boolean;
  action: Omit<Action, 'onPress'>;
  send: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** The question before evidence goes for good. It takes the shipment's reference typed, so that no slip can answer it. */
export function RemovalSheet({
  title,
  message,
  reference,
  asksReason,
  action,
  send,
  onClose,
}: RemovalSheetProps): ReactElement {
  const form = useServerForm({
    schema: z.object({
      typed: z.string().refine(typed => isReferenceTyped(typed, reference), {
        error: () => i18n.t('This is not the reference of this shipment'),
      }),
      reason: asksReason ? erasureReasonSchema : z.string(),
    }),
    defaultValues: { typed: '', reason: '' },
    send: ({ reason }) => send(reason).then(onClose),
  });
  const { isSubmitting, errors } = form.formState;
  const submit = (): void => {
    if (isSubmitting) return;
    form
      .submit()
      .catch((error: unknown) =>
        form.setError('root', { message: problemOf(error).detail }),
      );
  };

  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {!!errors.root?.message && (
            <InlineMessage tone="wrong" message={errors.root.message} />
          )}
          <Button
            large
            kind="destructive"
            {...action}
            busy={isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <View style={styles.message}>
        <Text color="muted">{message}</Text>
      </View>
      <Group form>
        <FormField
          control={form.control}
          name="typed"
          label={i18n.t('Reference')}
          hint={i18n.t('Type “{reference}” to confirm', { reference })}
          autoCapitalize="none"
          mono
          onSubmitEditing={asksReason ? () => form.setFocus('reason') : submit}
        />
        {asksReason && (
          <FormField
            control={form.control}
            name="reason"
            label={i18n.t('Reason')}
            hint={i18n.t('It stays on record, so leave out personal details')}
            autoComplete="off"
            maxLength={LIMITS.erasureReasonLength}
            onSubmitEditing={submit}
          />
        )}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
