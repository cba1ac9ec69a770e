import type { ReactElement } from 'react';

import { endpoints } from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { FormField } from '@app/components/TextField';
import { useBackend, useUser } from '@app/data';
import { NAME_INPUT } from '@app/features/accounts/inputs';

import { AccountFacts } from '../components/AccountFacts';
import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function ProfileScreen(): ReactElement {
  const backend = useBackend();
  const user = useUser();
  const form = useSettingsForm({
    schema: endpoints.updateMe.input,
    defaultValues: { displayName: user?.displayName ?? '' },
    send: values => backend.call('updateMe', values),
    notice: 'Profile saved',
  });
  useDraftForm('fields', form);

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
