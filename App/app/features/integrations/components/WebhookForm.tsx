import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type * as z from 'zod';

import {
  i18n,
  type Webhook,
  WEBHOOK_EVENTS,
  type WebhookEvent,
  webhookFieldsSchema,
} from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { InlineMessage } from '@app/components/InlineMessage';
import { SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { useServerForm } from '@app/hooks/useServerForm';
import { space } from '@app/theme';

import { eventName } from '../webhookWording';

type Fields = z.output<typeof webhookFieldsSchema>;

interface WebhookFormProps {
  /** Without it, the form is for a new one. */
  webhook?: Webhook;
  send: (values: Fields, changed: Partial<Fields>) => Promise<void>;
}

export function WebhookForm({ webhook, send }: WebhookFormProps): ReactElement {
  const form = useServerForm({
    schema: webhookFieldsSchema,
    defaultValues: {
      url: webhook?.url ?? '',
      events: WEBHOOK_EVENTS.filter(
        event => webhook?.events.includes(event) ?? true,
      ),
    },
    send,
  });
  useDraftForm('fields', form);
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'events' });

  function choose(event: WebhookEvent, isWanted: boolean): void {
    field.onChange(
      WEBHOOK_EVENTS.filter(each =>
        each === event ? isWanted : field.value.includes(each),
      ),
    );
  }

  return (
    <SettingsEditor
      title={webhook ? i18n.t('Edit webhook') : i18n.t('New webhook')}
      form={form}
    >
      {editor => (
        <>
          <Group form>
            <FormField
              control={control}
              name="url"
              label={i18n.t('Receiver’s address')}
              hint={i18n.t(
                'Use https://, or shipments’ details travel unencrypted',
              )}
              required
              autoFocus={!webhook}
              inputMode="url"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              onSubmitEditing={editor.save}
            />
          </Group>
          <Group label={i18n.t('Events')}>
            {WEBHOOK_EVENTS.map(event => (
              <SwitchRow
                key={event}
                label={eventName(event)}
                detail={event}
                value={field.value.includes(event)}
                onChange={isWanted => choose(event, isWanted)}
              />
            ))}
            {fieldState.error?.message && (
              <View style={styles.error}>
                <InlineMessage
                  tone="wrong"
                  message={fieldState.error.message}
                />
              </View>
            )}
          </Group>
        </>
      )}
    </SettingsEditor>
  );
}

const styles = StyleSheet.create({ error: { padding: space.lg } });
