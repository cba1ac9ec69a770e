import { type ReactElement, useState } from 'react';

import { i18n, type NewApiKey } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Screen } from '@app/components/Screen';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import type { ScreenProps } from '@app/navigation/routes';

import { NewApiKeyForm } from '../components/NewApiKeyForm';
import { SecretOnce } from '../components/SecretOnce';

export function NewApiKeyScreen({
  navigation,
}: ScreenProps<'NewApiKey'>): ReactElement {
  const [made, setMade] = useState<NewApiKey>();
  return (
    <SettingsPage screen="OtherSystems">
      {made ? (
        <Screen title={made.name} back={false}>
          <SecretOnce
            label={i18n.t('API key')}
            copiedNotice={i18n.t('API key copied')}
            secret={made.key}
            note={i18n.t(
              'The system sends it as a bearer token. Whoever has it can read all your organisation’s shipments, so keep it as you would a password.',
            )}
          />
          {/* Not in the title bar, where a second tap on Create would close the key for good. */}
          <Group>
            <Row
              kind="action"
              icon="check"
              label={i18n.t('Done')}
              onPress={() => navigation.goBack()}
            />
          </Group>
        </Screen>
      ) : (
        <NewApiKeyForm onMade={setMade} />
      )}
    </SettingsPage>
  );
}
