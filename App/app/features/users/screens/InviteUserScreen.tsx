import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { endpoints } from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { FormField } from '@app/components/TextField';
import { useBackend } from '@app/data';
import { EMAIL_INPUT } from '@app/features/accounts/inputs';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { useSettingsForm } from '@app/features/settings/hooks/useSettingsForm';

import { RoleChoice } from '../components/RoleChoice';

export function InviteUserScreen(): ReactElement {
  const backend = useBackend();
  const form = useSettingsForm({
    schema: endpoints.inviteUser.input,
    defaultValues: { email: '', role: 'operator' },
    send: values => backend.call('inviteUser', values),
    notice: ({ email }) => `An invitation will be mailed to ${email}`,
  });
  useDraftForm('fields', form);
  const { field: role } = useController({
    control: form.control,
    name: 'role',
  });

  return (
    <SettingsPage name="Users">
      <SettingsEditor title="Invite someone" saveLabel="Send" form={form}>
        {editor => (
          <>
            <Group form footer="They join by following a link in an e-mail.">
              <FormField
                {...EMAIL_INPUT}
                autoComplete="off"
                autoFocus
                control={form.control}
                name="email"
                onSubmitEditing={editor.save}
              />
            </Group>
            <RoleChoice value={role.value} onChange={role.onChange} />
          </>
        )}
      </SettingsEditor>
    </SettingsPage>
  );
}
