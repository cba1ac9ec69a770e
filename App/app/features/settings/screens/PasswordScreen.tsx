import { View } from 'react-native';
import type { ReactElement } from 'react';

import { endpoints } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { PasswordField } from '@app/components/PasswordField';
import { TextField } from '@app/components/TextField';
import { useBackend, useUser } from '@app/data';
import { EMAIL_INPUT } from '@app/features/accounts/inputs';

import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function PasswordScreen(): ReactElement {
  const backend = useBackend();
  const user = useUser();
  const form = useSettingsForm({
    schema: endpoints.changePassword.input,
    defaultValues: { currentPassword: '', password: '' },
    send: values => backend.call('changePassword', values),
    notice: 'Password changed',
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
                which="current"
                control={form.control}
                name="currentPassword"
                label="Current password"
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
              />
              <PasswordField
                isNew
                which="new"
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
