import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { endpoints } from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend, useHasRole, useSites, useUser } from '@app/data';
import { NAME_INPUT } from '@app/features/accounts/inputs';
import { SiteRow } from '@app/features/directory/components/DirectoryRow';
import { hasChoice } from '@app/features/directory/hasChoice';

import { AccountFacts } from '../components/AccountFacts';
import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';
import { useSettingsForm } from '../hooks/useSettingsForm';

export function ProfileScreen(): ReactElement {
  const backend = useBackend();
  const user = useUser();
  const form = useSettingsForm({
    schema: endpoints.updateMe.input,
    defaultValues: {
      displayName: user?.displayName ?? '',
      homeSiteId: user?.homeSiteId ?? null,
      mailOnException: user?.mailOnException ?? false,
    },
    send: (_values, changed) => backend.call('updateMe', changed),
    notice: 'Profile saved',
  });
  useDraftForm('fields', form);
  const { control } = form;
  const { field: site } = useController({ control, name: 'homeSiteId' });
  const { field: mail } = useController({ control, name: 'mailOnException' });
  const offersSite =
    hasChoice(useSites(), user?.homeSiteId) && !user?.customerId;
  const isAdmin = useHasRole('admin');

  return (
    <SettingsPage name="Profile">
      <SettingsEditor title="Profile" form={form}>
        {editor => (
          <>
            <Group form>
              <FormField
                {...NAME_INPUT}
                control={control}
                name="displayName"
                onSubmitEditing={editor.save}
              />
            </Group>
            {offersSite && (
              <Group footer="Your list opens on this site, your new shipments start there, and this device keeps its work first.">
                <SiteRow
                  label="Home site"
                  value={site.value}
                  onChange={site.onChange}
                />
              </Group>
            )}
            {isAdmin && (
              <Group
                footer={
                  site.value
                    ? 'You get one mail for each shipment at your home site that gets an exception.'
                    : 'You get one mail for each shipment that gets an exception.'
                }
              >
                <SwitchRow
                  label="Mail me about exceptions"
                  value={!!mail.value}
                  onChange={mail.onChange}
                />
              </Group>
            )}
            {user && <AccountFacts user={user} />}
          </>
        )}
      </SettingsEditor>
    </SettingsPage>
  );
}
