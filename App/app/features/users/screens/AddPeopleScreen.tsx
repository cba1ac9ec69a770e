import type { ReactElement } from 'react';

import { countOf, type FirstPin } from '@stowshot/data';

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
    <SettingsPage name="Users">
      {pins ? (
        <Screen
          title="First PINs"
          subtitle={`${countOf(pins.length, 'person', 'people')} added`}
          back={false}
          textOnly
          actions={
            <Button
              kind="secondary"
              label="Done"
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
