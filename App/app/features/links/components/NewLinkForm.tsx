import { View } from 'react-native';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';

import {
  countOf,
  DEFAULT_LINK_DAYS,
  LIMITS,
  linkFieldsSchema,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipGroup } from '@app/components/Chip';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Text } from '@app/components/Text';
import { FormField } from '@app/components/TextField';
import { perform, useBackend } from '@app/data';
import { useDevice } from '@app/device';
import { EMAIL_INPUT } from '@app/features/accounts/inputs';
import { useServerForm } from '@app/hooks/useServerForm';
import { useStoreDispatch } from '@app/redux';

const LIFETIMES = [7, DEFAULT_LINK_DAYS, 90, LIMITS.linkDays];

interface NewLinkFormProps {
  shipmentId: string;
  /** Only the server can make the link's address. A mail can wait for that in the outbox. */
  canCopy: boolean;
}

export function NewLinkForm({
  shipmentId,
  canCopy,
}: NewLinkFormProps): ReactElement {
  const backend = useBackend();
  const device = useDevice();
  const dispatch = useStoreDispatch();
  const form = useServerForm({
    schema: linkFieldsSchema,
    defaultValues: { email: '', expiresInDays: DEFAULT_LINK_DAYS },
    async send({ email, expiresInDays }): Promise<void> {
      if (email) {
        await dispatch(
          perform('mailLink', { shipmentId, email, expiresInDays }),
        );
        form.reset({ email: '', expiresInDays });
        notify(`A link will be mailed to ${email}`);
      } else if (canCopy) {
        const url = backend
          .call('createLink', { shipmentId, expiresInDays })
          .then(link => link.url);
        const copying =
          device.copyComingText?.(url) ??
          url.then(text => device.copyText(text));
        const outcome = copying.then(
          () => 'Link copied',
          () => 'Link created. Copy it below.',
        );
        await url;
        notify(await outcome);
      } else {
        form.setError('email', { message: 'E-mail address is required' });
      }
    },
  });
  const { control } = form;
  const { field: days } = useController({ control, name: 'expiresInDays' });
  const mailing = !!useWatch({ control, name: 'email' })?.trim() || !canCopy;
  const { isSubmitting } = form.formState;
  const submit = (): void => {
    if (!isSubmitting) form.submit().catch(notifyOfError);
  };

  return (
    <Group
      form
      footer="Anyone who has the link can see this shipment's photos, tags and latest report, without an account."
    >
      <FormField
        {...EMAIL_INPUT}
        autoComplete="off"
        control={control}
        name="email"
        hint={canCopy ? 'Leave it empty to copy the link instead' : undefined}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <View>
        <Text variant="callout" strong>
          Expires after
        </Text>
        <ChipGroup role="radiogroup" label="Expires after">
          {LIFETIMES.map(lifetime => (
            <Chip
              key={lifetime}
              role="radio"
              label={lifetime === 365 ? '1 year' : countOf(lifetime, 'day')}
              selected={lifetime === days.value}
              onPress={() => days.onChange(lifetime)}
            />
          ))}
        </ChipGroup>
      </View>
      <Button
        large
        icon={mailing ? 'email-outline' : 'link-variant'}
        label={mailing ? 'Send link' : 'Create and copy link'}
        busy={isSubmitting}
        onPress={submit}
      />
    </Group>
  );
}
