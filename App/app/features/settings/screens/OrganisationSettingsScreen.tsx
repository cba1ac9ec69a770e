import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import * as z from 'zod';

import {
  CAMERA_SIZES,
  type Organisation,
  organisationFieldsSchema,
  organisationSchema,
} from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend, useSites } from '@app/data';
import { ORGANISATION_INPUT } from '@app/features/accounts/inputs';

import { LeaveGroup } from '../components/LeaveGroup';
import { LogoGroup } from '../components/LogoGroup';
import { PhotoSizeGroup } from '../components/PhotoSizeGroup';
import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';
import { TimeZoneGroup } from '../components/TimeZoneGroup';
import { WhenLoaded } from '../components/WhenLoaded';
import { useSettingsForm } from '../hooks/useSettingsForm';

const TITLE = 'Organisation';
// The server judges the zone, since this device may be too old to know it.
const schema = organisationFieldsSchema.pick({ name: true }).extend({
  timeZone: organisationSchema.shape.timeZone,
  recordLocation: z.boolean(),
  photoSize: organisationSchema.shape.photoSize.unwrap(),
});

export function OrganisationSettingsScreen(): ReactElement {
  return (
    <SettingsPage name="OrganisationSettings">
      <WhenLoaded title={TITLE}>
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
    notice: 'Organisation saved',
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
    <SettingsEditor title={TITLE} form={form}>
      {editor => (
        <>
          <Group
            form
            footer="The name appears in invitations, reports and links."
          >
            <FormField
              {...ORGANISATION_INPUT}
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
                ? 'Shipments without a site use this zone for their photo times and reports, wherever the reader is.'
                : 'Photo times, date filters and reports all use this zone, wherever the reader is.'
            }
          />
          <PhotoSizeGroup value={size.value} onChange={size.onChange} />
          <Group footer="New camera photos keep their coordinates, which the viewer, reports and exports show. Each person is asked first, and can take photos without.">
            <SwitchRow
              label="Record location"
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
