import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  i18n,
  keepYearsSchema,
  LIMITS,
  type Organisation,
  YEARS_LABEL,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useConfirm } from '@app/components/Confirm';
import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend, useFormatTime, useServerData } from '@app/data';
import { useServerForm } from '@app/hooks/useServerForm';
import { useSettled } from '@app/hooks/useSettled';

import { SettingsEditor } from '../components/SettingsEditor';
import { SettingsPage } from '../components/SettingsPage';
import { StorageGroups } from '../components/StorageGroups';
import { WhenLoaded } from '../components/WhenLoaded';
import { describeKeeping } from '../describeKeeping';

const schema = z.discriminatedUnion('forEver', [
  z.object({
    forEver: z.literal(true),
    years: z.string().transform(() => null),
  }),
  z.object({
    forEver: z.literal(false),
    years: z.string().transform(Number).pipe(keepYearsSchema),
  }),
]);

export function KeepingScreen(): ReactElement {
  return (
    <SettingsPage screen="Keeping">
      <WhenLoaded title={i18n.t('Keeping data')}>
        {organisation => <KeepingForm {...organisation} />}
      </WhenLoaded>
    </SettingsPage>
  );
}

function KeepingForm({ keepYears }: Organisation): ReactElement {
  const backend = useBackend();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const formatTime = useFormatTime();

  /** Asked afresh, since Save may be pressed before the form has shown the count. */
  async function isAgreed(years: number): Promise<boolean> {
    const effect = await backend.call('getKeeping', { years });
    return confirm({
      title: i18n.t(
        'Erase shipments {years, plural, one {# year} other {# years}} after closing?',
        { years },
      ),
      message: describeKeeping(effect, formatTime),
      confirmLabel: i18n.t('Save'),
      destructive: effect.dueCount > 0,
    });
  }

  const form = useServerForm({
    schema,
    defaultValues: { forEver: !keepYears, years: String(keepYears ?? '') },
    async send({ years }) {
      const isShorter = years !== null && years < (keepYears ?? Infinity);
      if (isShorter && !(await isAgreed(years))) return;
      await backend.call('updateOrganisation', { keepYears: years });
      notify(i18n.t('Keeping time saved'));
      navigation.goBack();
    },
  });
  useDraftForm('fields', form);
  const typed = useWatch({ control: form.control });
  const years = useSettled(schema.safeParse(typed).data?.years);
  const effect = useServerData('getKeeping', years ? { years } : null);

  return (
    <SettingsEditor title={i18n.t('Keeping data')} form={form}>
      {editor => (
        <>
          <Group
            label={i18n.t('Closed shipments')}
            footer={
              typed.forEver
                ? i18n.t(
                    'Switch this off to have closed shipments erased after a number of years.',
                  )
                : i18n.t(
                    'Once its time has ended, a closed shipment is erased with its photos and reports, unless it is on hold. A shorter time starts a week after it is saved, and a longer one at once.',
                  )
            }
          >
            <Controller
              control={form.control}
              name="forEver"
              render={({ field: { value, onChange } }) => (
                <SwitchRow
                  label={i18n.t('Keep for ever')}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          </Group>
          {!typed.forEver && (
            <Group form>
              <FormField
                control={form.control}
                name="years"
                label={YEARS_LABEL()}
                hint={i18n.t('From 1 to {most}', { most: LIMITS.keepYears })}
                inputMode="numeric"
                mono
                selectTextOnFocus
                onSubmitEditing={editor.save}
              />
              {effect.data && (
                <Banner
                  tone={effect.data.dueCount > 0 ? 'waiting' : 'muted'}
                  icon="eraser"
                  title={
                    years === keepYears ? undefined : i18n.t('If you save this')
                  }
                  message={describeKeeping(effect.data, formatTime)}
                />
              )}
            </Group>
          )}
          <StorageGroups />
        </>
      )}
    </SettingsEditor>
  );
}
