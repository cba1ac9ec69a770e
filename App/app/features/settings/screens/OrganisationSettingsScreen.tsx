import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import {
  CAMERA_SIZES,
  i18n,
  type Organisation,
  organisationFieldsSchema,
  organisationSchema,
} from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend, useSites } from '@app/data';
import { organisationInput } from '@app/features/accounts/inputs';

import { LeaveGroup } from '../components/LeaveGroup';
import { LogoGroup } from '../components/LogoGroup';
import { PhotoSizeGroup } from '../components/PhotoSizeGroup';
import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';
import { TimeZoneGroup } from '../components/TimeZoneGroup';
import { WhenLoaded } from '../components/WhenLoaded';
import { useSettingsForm } from '../hooks/useSettingsForm';

const title = (): string => i18n.t('Organisation');
// The server judges the zone, since this device may be too old to know it.
const schema = organisationFieldsSchema.pick({ name: true }).extend({
  timeZone: organisationSchema.shape.timeZone,
  recordLocation: z.boolean(),
  photoSize: organisationSchema.shape.photoSize.unwrap(),
});

export function OrganisationSettingsScreen(): ReactElement {
  return (
    <SettingsPage screen="OrganisationSettings">
      <WhenLoaded title={title()}>
        {organisation => <OrganisationForm {...organisation} />}
      </WhenLoaded>
    </SettingsPage>
  );
}

function OrganisationForm({
  name,
  timeZone,
  recordLocation = false,
  photoSize = 'full',
  logoId,
}: Organisation): ReactElement {
  const backend = useBackend();
  const hasSites = useSites().length > 0;
  const form = useSettingsForm({
    schema,
    defaultValues: { name, timeZone, recordLocation, photoSize },
    send: (_values, changed) =>
      backend.call('updateOrganisation', {
        ...changed,
        photoSize: CAMERA_SIZES.find(known => known === changed.photoSize),
      }),
    notice: i18n.t('Organisation saved'),
  });
  useDraftForm('fields', form);
  const { field: zone, fieldState } = useController({
    control: form.control,
    name: 'timeZone',
  });
  const { field: locating } = useController({
    control: form.control,
    name: 'recordLocation',
  });
  const { field: size } = useController({
    control: form.control,
    name: 'photoSize',
  });

  return (
    <SettingsEditor title={title()} form={form}>
      {editor => (
        <>
          <Group
            form
            footer={i18n.t(
              'The name appears in invitations, reports and links.',
            )}
          >
            <FormField
              {...organisationInput()}
              control={form.control}
              name="name"
              onSubmitEditing={editor.save}
            />
          </Group>
          <TimeZoneGroup
            value={zone.value}
            error={fieldState.error?.message}
            onChange={zone.onChange}
            footer={
              hasSites
                ? i18n.t(
                    'Shipments without a site use this zone for their photo times and reports, wherever the reader is.',
                  )
                : i18n.t(
                    'Photo times, date filters and reports all use this zone, wherever the reader is.',
                  )
            }
          />
          <PhotoSizeGroup value={size.value} onChange={size.onChange} />
          <Group
            footer={i18n.t(
              'New camera photos keep their coordinates, which the viewer, reports and exports show. Each person is asked first, and can take photos without.',
            )}
          >
            <SwitchRow
              label={i18n.t('Record location')}
              value={locating.value}
              onChange={locating.onChange}
            />
          </Group>
          <LogoGroup logoId={logoId} />
          <LeaveGroup />
        </>
      )}
    </SettingsEditor>
  );
}
