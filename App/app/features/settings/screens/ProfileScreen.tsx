import type { ReactElement } from 'react';

import { endpoints } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { FormField } from '@app/components/TextField';
import { useBackend, useUser } from '@app/data';
import { NAME_INPUT } from '@app/features/accounts/inputs';
import { useServerForm } from '@app/hooks/useServerForm';
import type { ScreenProps } from '@app/navigation/routes';

import { AccountFacts } from '../components/AccountFacts';
import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';

export function ProfileScreen({
  navigation,
}: ScreenProps<'Profile'>): ReactElement {
  const backend = useBackend();
  const user = useUser();
  const form = useServerForm({
    schema: endpoints.updateMe.input,
    defaultValues: { displayName: user?.displayName ?? '' },
    async send(values) {
      await backend.call('updateMe', values);
      notify('Profile saved');
      navigation.goBack();
    },
  });

  return (
    <SettingsPage name="Profile">
      <SettingsEditor title="Profile" form={form}>
        {editor => (
          <>
            <Group form>
              <FormField
                {...NAME_INPUT}
                control={form.control}
                name="displayName"
                onSubmitEditing={editor.save}
              />
            </Group>
            {user && <AccountFacts user={user} />}
          </>
        )}
      </SettingsEditor>
    </SettingsPage>
  );
}
