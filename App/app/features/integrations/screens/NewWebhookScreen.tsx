import type { ReactElement } from 'react';
import { v7 as newId } from 'uuid';

import { type CallInput, i18n } from '@stowshot/data';

import { useDraftState } from '@app/components/Editor';
import { useBackend } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import type { ScreenProps } from '@app/navigation/routes';

import { SecretScreen } from '../components/SecretScreen';
import { WebhookForm } from '../components/WebhookForm';
import { WebhookSecret } from '../components/WebhookSecret';

export function NewWebhookScreen({
  navigation,
}: ScreenProps<'NewWebhook'>): ReactElement {
  const backend = useBackend();
  const [id] = useDraftState('id', () => newId());
  const [secret, setSecret] = useDraftState<string | null>('secret', null);

  async function add(fields: CallInput<'createWebhook'>): Promise<void> {
    const added = await backend.call('createWebhook', { ...fields, id });
    if (added.secret) return setSecret(added.secret);
    // An earlier Save arrived, and its reply was lost with the secret. The form may have been changed since.
    await backend.call('updateWebhook', { ...fields, id });
    setSecret((await backend.call('replaceWebhookSecret', { id })).secret);
  }

  return (
    <SettingsPage screen="OtherSystems">
      {secret ? (
        <SecretScreen
          title={i18n.t('Webhook added')}
          onDone={() => navigation.replace('Webhook', { webhookId: id })}
        >
          <WebhookSecret secret={secret} />
        </SecretScreen>
      ) : (
        <WebhookForm send={add} />
      )}
    </SettingsPage>
  );
}
