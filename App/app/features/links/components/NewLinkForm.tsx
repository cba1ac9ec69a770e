import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import {
  DEFAULT_LINK_DAYS,
  FIELD_LABELS,
  i18n,
  LIMITS,
  linkFieldsSchema,
  type Shipment,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipGroup } from '@app/components/Chip';
import { useDiscardGuard, useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Text } from '@app/components/Text';
import { FormField } from '@app/components/TextField';
import { perform, useBackend } from '@app/data';
import { useDevice } from '@app/device';
import { emailInput } from '@app/features/accounts/inputs';
import { useServerForm } from '@app/hooks/useServerForm';
import { useStoreDispatch } from '@app/redux';

import { useLinkTemplate } from '../hooks/useLinkTemplate';
import { ReportChoice } from './ReportChoice';

const LIFETIMES = [7, DEFAULT_LINK_DAYS, 90, LIMITS.linkDays];

interface NewLinkFormProps {
  shipment: Shipment;
  firstTemplateId?: string;
  /** Only the server can make the link's address. A mail can wait for that in the outbox. */
  canCopy: boolean;
}

export function NewLinkForm({
  shipment,
  firstTemplateId,
  canCopy,
}: NewLinkFormProps): ReactElement {
  const backend = useBackend();
  const device = useDevice();
  const dispatch = useStoreDispatch();
  const [template, chooseTemplate] = useLinkTemplate(shipment, firstTemplateId);
  const form = useServerForm({
    schema: linkFieldsSchema,
    defaultValues: { email: '', message: '', expiresInDays: DEFAULT_LINK_DAYS },
    async send({ email, message, expiresInDays }): Promise<void> {
      const fields = {
        shipmentId: shipment.id,
        templateId: template?.id ?? null,
        seenCustomerId: shipment.customerId ?? null,
        expiresInDays,
      };
      if (email) {
        await dispatch(perform('mailLink', { ...fields, email, message }));
        form.reset({ email: '', message: '', expiresInDays });
        notify(i18n.t('A link will be mailed to {email}', { email }));
      } else if (canCopy) {
        const url = backend.call('createLink', fields).then(link => link.url);
        const copying =
          device.copyComingText?.(url) ??
          url.then(text => device.copyText(text));
        const outcome = copying.then(
          () => i18n.t('Link copied'),
          () => i18n.t('Link created. Copy it below.'),
        );
        await url;
        notify(await outcome);
      } else {
        form.setError('email', {
          message: i18n.t('{label} is required', {
            label: FIELD_LABELS.email(),
          }),
        });
      }
    },
  });
  useDraftForm('fields', form);
  const { control } = form;
  const { field: days } = useController({ control, name: 'expiresInDays' });
  const mailing = !!useWatch({ control, name: 'email' })?.trim() || !canCopy;
  const hasMessage = !!useWatch({ control, name: 'message' })?.trim();
  useDiscardGuard(mailing && hasMessage);
  const { isSubmitting, errors } = form.formState;
  const submit = (): void => {
    if (!isSubmitting) form.submit().catch(notifyOfError);
  };

  return (
    <Group
      form
      footer={
        template
          ? i18n.t(
              "Anyone who has the link can see this shipment's photos, tags and report, without an account. The report is kept up to date, names the people who did the work, and gives any locations of the photos.",
            )
          : i18n.t(
              "Anyone who has the link can see this shipment's photos and tags, without an account.",
            )
      }
    >
      <FormField
        {...emailInput()}
        autoComplete="off"
        control={control}
        name="email"
        hint={
          canCopy
            ? i18n.t('Leave it empty to copy the link instead')
            : undefined
        }
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      {(mailing || !!errors.message) && (
        <FormField
          control={control}
          name="message"
          label={i18n.t('Message')}
          hint={i18n.t('Optional. Replies go to your own address.')}
          multiline
          numberOfLines={3}
          textAlignVertical="top"
        />
      )}
      <ReportChoice template={template} onChoose={chooseTemplate} />
      <View>
        <Text variant="callout" strong>
          {i18n.t('Expires after')}
        </Text>
        <ChipGroup role="radiogroup" label={i18n.t('Expires after')}>
          {LIFETIMES.map(lifetime => (
            <Chip
              key={lifetime}
              role="radio"
              label={
                lifetime === 365
                  ? i18n.t('1 year')
                  : i18n.t('{count, plural, one {# day} other {# days}}', {
                      count: lifetime,
                    })
              }
              selected={lifetime === days.value}
              onPress={() => days.onChange(lifetime)}
            />
          ))}
        </ChipGroup>
      </View>
      <Button
        large
        icon={mailing ? 'email-outline' : 'link-variant'}
        label={mailing ? i18n.t('Send link') : i18n.t('Create and copy link')}
        busy={isSubmitting}
        onPress={submit}
      />
    </Group>
  );
}
