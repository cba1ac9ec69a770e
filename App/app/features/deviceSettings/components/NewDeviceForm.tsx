import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { v7 as newId } from 'uuid';

import { type DeviceCode, deviceFieldsSchema, i18n } from '@stowshot/data';

import { useDraftForm, useDraftState } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { FormField } from '@app/components/TextField';
import { useBackend, useSite, useSites, useUser } from '@app/data';
import { SiteRow } from '@app/features/directory/components/DirectoryRow';
import { hasChoice } from '@app/features/directory/hasChoice';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { useServerForm } from '@app/hooks/useServerForm';

import { aboutSite, deviceNameInput } from '../wording';

export function NewDeviceForm({
  onCode,
}: {
  onCode: (code: DeviceCode) => void;
}): ReactElement {
  const backend = useBackend();
  const sites = useSites();
  const home = useSite(useUser()?.homeSiteId);
  const [id] = useDraftState('id', () => newId());
  const form = useServerForm({
    schema: deviceFieldsSchema,
    defaultValues: {
      name: '',
      siteId: home && !home.archived ? home.id : null,
    },
    send: values =>
      backend.call('createDevice', { id, ...values }).then(onCode),
  });
  useDraftForm('fields', form);
  const { control } = form;
  const site = useController({ control, name: 'siteId' });

  return (
    <SettingsEditor
      title={i18n.t('Add a device')}
      saveLabel={i18n.t({
        id: 'Next [the next page of a form]',
        message: 'Next',
      })}
      form={form}
    >
      {editor => (
        <>
          <Group
            form
            footer={i18n.t('Next, you get a code for the device to scan.')}
          >
            <FormField
              {...deviceNameInput()}
              required
              autoFocus
              control={control}
              name="name"
              onSubmitEditing={editor.save}
            />
          </Group>
          {hasChoice(sites, site.field.value) && (
            <Group footer={aboutSite()}>
              <SiteRow
                value={site.field.value}
                detail={site.fieldState.error?.message}
                onChange={site.field.onChange}
              />
            </Group>
          )}
        </>
      )}
    </SettingsEditor>
  );
}
