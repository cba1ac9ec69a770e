import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  i18n,
  LIMITS,
  type Organisation,
  organisationFieldsSchema,
} from '@stowshot/data';

import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { FormField } from '@app/components/TextField';
import { useBackend } from '@app/data';

import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';
import { SplitTrial } from '../components/SplitTrial';
import { WhenLoaded } from '../components/WhenLoaded';
import { useSettingsForm } from '../hooks/useSettingsForm';

const title = (): string => i18n.t('QR split length');
const schema = z.object({
  qrSplitLength: z
    .string()
    .transform(Number)
    .pipe(organisationFieldsSchema.shape.qrSplitLength),
});

export function QrSplitScreen(): ReactElement {
  return (
    <SettingsPage screen="QrSplit">
      <WhenLoaded title={title()}>
        {organisation => <QrSplitForm {...organisation} />}
      </WhenLoaded>
    </SettingsPage>
  );
}

function QrSplitForm({ qrSplitLength }: Organisation): ReactElement {
  const backend = useBackend();
  const form = useSettingsForm({
    schema,
    defaultValues: { qrSplitLength: String(qrSplitLength) },
    send: values => backend.call('updateOrganisation', values),
    notice: i18n.t('QR split length saved'),
  });
  useDraftForm('fields', form);
  const typed = schema.safeParse(useWatch({ control: form.control })).data;

  return (
    <SettingsEditor title={title()} form={form}>
      {editor => (
        <>
          <Group
            form
            footer={i18n.t(
              "A QR code that holds a comma, semicolon, pipe, tab or line break is split there. Any other is cut into parts of this length. The parts fill a step's QR and text tags in order. A barcode is never cut.",
            )}
          >
            <FormField
              control={form.control}
              name="qrSplitLength"
              label={i18n.t('Characters in each part')}
              hint={i18n.t('From 1 to {most}', { most: LIMITS.qrSplitLength })}
              inputMode="numeric"
              mono
              selectTextOnFocus
              onSubmitEditing={editor.save}
            />
          </Group>
          <SplitTrial splitLength={typed?.qrSplitLength} />
        </>
      )}
    </SettingsEditor>
  );
}
