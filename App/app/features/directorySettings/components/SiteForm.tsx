import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { v7 as newId } from 'uuid';

import { i18n, type Site, siteFieldsSchema, siteSchema } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend, useOrganisation, useServerData } from '@app/data';
import {
  CrossingSheet,
  type FieldWording,
} from '@app/features/settings/components/CrossingSheet';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { TimeZoneGroup } from '@app/features/settings/components/TimeZoneGroup';
import { useRecordForm } from '@app/features/settings/hooks/useRecordForm';

import { usePeopleOf } from '../hooks/usePeopleOf';
import { EntryActions } from './EntryActions';
import { EntryPeople } from './EntryPeople';

// The server judges the zone, since this device may be too old to know it.
const schema = siteFieldsSchema
  .pick({ name: true })
  .extend({ timeZone: siteSchema.shape.timeZone });

const wording = (): FieldWording<Pick<Site, 'name' | 'timeZone'>> => ({
  name: { label: i18n.t('Site name') },
  timeZone: { label: i18n.t('Time zone') },
});

/** Edits a site or, given none, adds one. */
export function SiteForm({ site }: { site?: Site }): ReactElement {
  const backend = useBackend();
  const usualZone = useOrganisation()?.timeZone ?? 'UTC';
  const [id] = useState(() => site?.id ?? newId());
  const { name = '', timeZone = usualZone } = site ?? {};
  const { form, question } = useRecordForm({
    schema,
    defaultValues: { name, timeZone },
    record: site,
    update: edit => backend.call('updateSite', { id, ...edit }),
    create: values => backend.call('createSite', { id, ...values }),
    notice: i18n.t('Site saved'),
  });
  const { control } = form;
  const zone = useController({ control, name: 'timeZone' });
  const people = usePeopleOf('homeSiteId', id);
  const devices = useServerData(
    'listDevices',
    site ? {} : null,
  ).data?.items.filter(({ siteId, endedAt }) => siteId === id && !endedAt);

  return (
    <SettingsEditor
      title={site ? i18n.t('Edit site') : i18n.t('New site')}
      form={form}
    >
      {editor => (
        <>
          <Group form>
            <FormField
              control={control}
              name="name"
              label={i18n.t('Site name')}
              required
              autoFocus={!site}
              autoCapitalize="words"
              onSubmitEditing={editor.save}
            />
          </Group>
          <TimeZoneGroup
            value={zone.field.value}
            error={zone.fieldState.error?.message}
            onChange={zone.field.onChange}
            footer={i18n.t(
              'This site’s shipments use this zone for their times and reports, wherever the reader is.',
            )}
          />
          <EntryPeople
            label={i18n.t({
              id: 'At home here [people whose home site this is]',
              message: 'At home here',
            })}
            footer={i18n.t(
              'People choose their home site in Profile, or you can in Users.',
            )}
            people={people}
          />
          {!!devices?.length && (
            <Group
              label={i18n.t('Shared devices')}
              footer={i18n.t(
                'A site cannot be deleted while it has devices. Give them another site under Shared devices.',
              )}
            >
              {devices.map(device => (
                <Row key={device.id} icon="cellphone" label={device.name} />
              ))}
            </Group>
          )}
          {site && (
            <EntryActions
              kind="site"
              entry={site}
              hasNobody={people.hasNobody && devices?.length === 0}
              editor={editor}
            />
          )}
          <CrossingSheet
            question={question}
            wording={wording()}
            onSave={editor.save}
          />
        </>
      )}
    </SettingsEditor>
  );
}
