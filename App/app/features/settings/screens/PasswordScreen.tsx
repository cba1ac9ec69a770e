import { View } from 'react-native';
import type { ReactElement } from 'react';

import { endpoints } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { PasswordField } from '@app/components/PasswordField';
import { TextField } from '@app/components/TextField';
import { useBackend, useUser } from '@app/data';
import { EMAIL_INPUT } from '@app/features/accounts/inputs';
import { useServerForm } from '@app/hooks/useServerForm';
import type { ScreenProps } from '@app/navigation/routes';

import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';

export function PasswordScreen({
  navigation,
}: ScreenProps<'Password'>): ReactElement {
  const backend = useBackend();
  const user = useUser();
  const form = useServerForm({
    schema: endpoints.changePassword.input,
    defaultValues: { currentPassword: '', password: '' },
    async send(values) {
      await backend.call('changePassword', values);
      notify('Password changed');
      navigation.goBack();
    },
  });

  return (
    <SettingsPage name="Password">
      <SettingsEditor title="Change password" form={form}>
        {editor => (
          <View role="form">
            <Group
              form
              footer="You stay signed in here, and are signed out on every other device."
            >
              <TextField {...EMAIL_INPUT} readOnly value={user?.email ?? ''} />
              <PasswordField
                control={form.control}
                name="currentPassword"
                label="Current password"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
              />
              <PasswordField
                isNew
                control={form.control}
                name="password"
                label="New password"
                onSubmitEditing={editor.save}
              />
            </Group>
          </View>
        )}
      </SettingsEditor>
    </SettingsPage>
  );
}
