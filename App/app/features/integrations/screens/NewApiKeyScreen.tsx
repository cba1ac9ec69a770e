import { type ReactElement, useState } from 'react';

import { i18n, type NewApiKey } from '@stowshot/data';

import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import type { ScreenProps } from '@app/navigation/routes';

import { NewApiKeyForm } from '../components/NewApiKeyForm';
import { SecretOnce } from '../components/SecretOnce';
import { SecretScreen } from '../components/SecretScreen';

export function NewApiKeyScreen({
  navigation,
}: ScreenProps<'NewApiKey'>): ReactElement {
  const [made, setMade] = useState<NewApiKey>();
  return (
    <SettingsPage screen="OtherSystems">
      {made ? (
        <SecretScreen title={made.name} onDone={() => navigation.goBack()}>
          <SecretOnce
            label={i18n.t('API key')}
            copiedNotice={i18n.t('API key copied')}
            secret={made.key}
            note={i18n.t(
              'The system sends it as a bearer token. Whoever has it can read all your organisation’s shipments, so keep it as you would a password.',
            )}
          />
        </SecretScreen>
      ) : (
        <NewApiKeyForm onMade={setMade} />
      )}
    </SettingsPage>
  );
}
