import type { ReactElement } from 'react';

import { type DeviceCode, i18n } from '@stowshot/data';

import { useDraftState } from '@app/components/Editor';
import { Screen } from '@app/components/Screen';
import { OfflineNote } from '@app/features/settings/components/OfflineNote';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { WhenLoaded } from '@app/features/settings/components/WhenLoaded';
import type { ScreenProps } from '@app/navigation/routes';

import { Enrolment } from '../components/Enrolment';
import { NewDeviceForm } from '../components/NewDeviceForm';

export function NewDeviceScreen({
  navigation,
}: ScreenProps<'NewDevice'>): ReactElement {
  const [code, setCode] = useDraftState<DeviceCode | null>('code', null);
  return (
    <SettingsPage screen="SharedDevices">
      {code ? (
        <Screen title={code.device.name}>
          <OfflineNote />
          <Enrolment
            code={code}
            onRenewed={setCode}
            onDone={() => navigation.goBack()}
          />
        </Screen>
      ) : (
        <WhenLoaded title={i18n.t('Add a device')}>
          {() => <NewDeviceForm onCode={setCode} />}
        </WhenLoaded>
      )}
    </SettingsPage>
  );
}
