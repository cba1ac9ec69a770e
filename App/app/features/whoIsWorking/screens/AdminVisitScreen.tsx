import type { ReactElement } from 'react';

import { endpoints, i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { PasswordField } from '@app/components/PasswordField';
import { Screen } from '@app/components/Screen';
import { FormField } from '@app/components/TextField';
import { beginVisit } from '@app/data/crew';
import { AccountForm } from '@app/features/accounts/components/AccountForm';
import { useAccountForm } from '@app/features/accounts/hooks/useAccountForm';
import { emailInput } from '@app/features/accounts/inputs';
import type { ScreenProps } from '@app/navigation/routes';
import { useStoreDispatch } from '@app/redux';

import { useLeaveWhenIdle } from '../hooks/useLeaveWhenIdle';

export function AdminVisitScreen({
  navigation,
}: ScreenProps<'AdminVisit'>): ReactElement {
  const dispatch = useStoreDispatch();
  const form = useAccountForm({
    schema: endpoints.signIn.input,
    defaultValues: { email: '', password: '' },
    send: credentials =>
      dispatch(beginVisit(credentials, () => navigation.isFocused())),
  });
  useLeaveWhenIdle();

  return (
    <Screen title={i18n.t('Admin sign-in')}>
      <Group
        form
        footer={i18n.t(
          'Under Uploads you can then send or save the work that others left, and under Settings stop sharing this device. You are signed out when it next locks.',
        )}
      >
        <AccountForm form={form} submitLabel={i18n.t('Sign in')}>
          <FormField
            {...emailInput()}
            {...form.field('email')}
            autoComplete="off"
          />
          <PasswordField
            label={i18n.t('Password')}
            {...form.field('password')}
            autoComplete="off"
          />
        </AccountForm>
      </Group>
    </Screen>
  );
}
