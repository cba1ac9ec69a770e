import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { endpoints, i18n, knownLanguage } from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend, useHasRole, useSites, useUser } from '@app/data';
import { nameInput } from '@app/features/accounts/inputs';
import { SiteRow } from '@app/features/directory/components/DirectoryRow';
import { hasChoice } from '@app/features/directory/hasChoice';
import { LanguageRow } from '@app/features/language/LanguageRow';
import { OWN_LANGUAGES } from '@app/features/language/LanguageSheet';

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
      language: knownLanguage(user?.language) ?? null,
      homeSiteId: user?.homeSiteId ?? null,
      mailOnException: user?.mailOnException ?? false,
    },
    send: (_values, changed) => backend.call('updateMe', changed),
    notice: i18n.t('Profile saved'),
  });
  useDraftForm('fields', form);
  const { control } = form;
  const { field: language } = useController({ control, name: 'language' });
  const { field: site } = useController({ control, name: 'homeSiteId' });
  const { field: mail } = useController({ control, name: 'mailOnException' });
  const offersSite =
    hasChoice(useSites(), user?.homeSiteId) && !user?.customerId;
  const isAdmin = useHasRole('admin');

  return (
    <SettingsPage screen="Profile">
      <SettingsEditor title={i18n.t('Profile')} form={form}>
        {editor => (
          <>
            <Group form>
              <FormField
                {...nameInput()}
                control={control}
                name="displayName"
                onSubmitEditing={editor.save}
              />
            </Group>
            <Group
              footer={i18n.t(
                'Stowshot uses it on every device that you sign in to, and in its mails to you.',
              )}
            >
              <LanguageRow
                choices={OWN_LANGUAGES}
                value={language.value}
                onChange={language.onChange}
              />
            </Group>
            {offersSite && (
              <Group
                footer={i18n.t(
                  'Your list opens on this site, your new shipments start there, and this device keeps its work first.',
                )}
              >
                <SiteRow
                  label={i18n.t('Home site')}
                  value={site.value}
                  onChange={site.onChange}
                />
              </Group>
            )}
            {isAdmin && (
              <Group
                footer={
                  site.value
                    ? i18n.t(
                        'You get one mail for each shipment at your home site that gets an exception.',
                      )
                    : i18n.t(
                        'You get one mail for each shipment that gets an exception.',
                      )
                }
              >
                <SwitchRow
                  label={i18n.t('Mail me about exceptions')}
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
