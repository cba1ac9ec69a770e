import type { ReactElement } from 'react';

import { endpoints } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { PasswordField } from '@app/components/PasswordField';
import { Screen } from '@app/components/Screen';
import { FormField } from '@app/components/TextField';
import { beginVisit } from '@app/data/crew';
import { AccountForm } from '@app/features/accounts/components/AccountForm';
import { useAccountForm } from '@app/features/accounts/hooks/useAccountForm';
import { EMAIL_INPUT } from '@app/features/accounts/inputs';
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
    <Screen title="Admin sign-in">
      <Group
        form
        footer="Under Uploads you can then send or save the work that others left, and under Settings stop sharing this device. You are signed out when it next locks."
      >
        <AccountForm form={form} submitLabel="Sign in">
          <FormField
            {...EMAIL_INPUT}
            {...form.field('email')}
            autoComplete="off"
          />
          <PasswordField
            label="Password"
            {...form.field('password')}
            autoComplete="off"
          />
        </AccountForm>
      </Group>
    </Screen>
  );
}
