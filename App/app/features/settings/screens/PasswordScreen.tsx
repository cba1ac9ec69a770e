import { View } from 'react-native';
import type { ReactElement } from 'react';

import { endpoints, i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { PasswordField } from '@app/components/PasswordField';
import { TextField } from '@app/components/TextField';
import { useBackend, useUser } from '@app/data';
import { emailInput } from '@app/features/accounts/inputs';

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
    notice: i18n.t('Password changed'),
  });

  return (
    <SettingsPage screen="Password">
      <SettingsEditor title={i18n.t('Change password')} form={form}>
        {editor => (
          <View role="form">
            <Group
              form
              footer={i18n.t(
                'You stay signed in here, and are signed out on every other device.',
              )}
            >
              <TextField {...emailInput()} readOnly value={user?.email ?? ''} />
              <PasswordField
                which="current"
                control={form.control}
                name="currentPassword"
                label={i18n.t('Current password')}
                enterKeyHint="next"
                onSubmitEditing={() => form.setFocus('password')}
              />
              <PasswordField
                isNew
                which="new"
                control={form.control}
                name="password"
                label={i18n.t('New password')}
                onSubmitEditing={editor.save}
              />
            </Group>
          </View>
        )}
      </SettingsEditor>
    </SettingsPage>
  );
}
