import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { Screen } from '@app/components/Screen';
import { useUser } from '@app/data';
import { OutageBanner } from '@app/features/uploads/components/OutageBanner';
import { PinForm } from '@app/features/whoIsWorking/components/PinForm';
import type { ScreenProps } from '@app/navigation/routes';

import { SettingsPage } from '../components/SettingsPage';

export function ChangePinScreen({
  navigation,
}: ScreenProps<'ChangePin'>): ReactElement {
  const user = useUser();

  function finish(): void {
    notify(i18n.t('PIN changed'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <SettingsPage screen="ChangePin">
      <Screen title={i18n.t('Change PIN')}>
        <OutageBanner message={i18n.t('Changing your PIN needs the server.')} />
        {user && <PinForm workerId={user.id} onChanged={finish} />}
      </Screen>
    </SettingsPage>
  );
}
