import type { ReactElement } from 'react';

import { type FirstPin, i18n } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { useDraftState } from '@app/components/Editor';
import { Screen } from '@app/components/Screen';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import type { ScreenProps } from '@app/navigation/routes';

import { AddPeopleForm } from '../components/AddPeopleForm';
import { FirstPins, PrintButton } from '../components/FirstPins';

export function AddPeopleScreen({
  navigation,
}: ScreenProps<'AddPeople'>): ReactElement {
  const [pins, setPins] = useDraftState<FirstPin[] | null>('pins', null);
  return (
    <SettingsPage screen="Users">
      {pins ? (
        <Screen
          title={i18n.t('First PINs')}
          subtitle={i18n.t(
            '{count, plural, one {# person} other {# people}} added',
            { count: pins.length },
          )}
          back={false}
          textOnly
          actions={
            <Button
              kind="secondary"
              label={i18n.t('Done')}
              onPress={() => navigation.goBack()}
            />
          }
          footer={<PrintButton pins={pins} />}
        >
          <OfflineNote />
          <FirstPins pins={pins} />
        </Screen>
      ) : (
        <AddPeopleForm onAdded={setPins} />
      )}
    </SettingsPage>
  );
}
