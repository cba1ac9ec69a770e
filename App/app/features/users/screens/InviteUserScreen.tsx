import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as z from 'zod';

import {
  emailSchema,
  endpoints,
  i18n,
  idSchema,
  type Invitation,
  parseOrRefuse,
  type Place,
  refuseIf,
  type Role,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { notify } from '@app/components/Notice';
import { FormField } from '@app/components/TextField';
import { useCustomers } from '@app/data';
import { emailInput } from '@app/features/accounts/inputs';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { useServerForm } from '@app/hooks/useServerForm';
import type { ScreenProps } from '@app/navigation/routes';

import { addressesIn } from '../addressesIn';
import { PlaceGroups, PlaceSheet } from '../components/PlaceGroups';
import { RoleChoice } from '../components/RoleChoice';
import { type InvitingOutcome, useInviting } from '../hooks/useInviting';
import { listInput } from '../listInput';

// Each address is checked by itself when it is sent, so that a bad one holds no other back.
const schema = endpoints.inviteUser.input
  .omit({ id: true })
  .extend({ email: z.string().transform(addressesIn) });
const oneAddressSchema = z.object({ email: emailSchema });

/** The form keeps a choice while its row is hidden. Only a viewer has a customer, and then no home site. */
function asShown<Values extends Partial<Place> & { role: Role }>(
  values: Values,
): Values {
  if (values.role !== 'viewer') return { ...values, customerId: undefined };
  return values.customerId ? { ...values, homeSiteId: null } : values;
}

export function InviteUserScreen({
  navigation,
  route,
}: ScreenProps<'InviteUser'>): ReactElement {
  const customers = useCustomers();
  const { inviteOne, inviteEach } = useInviting();
  const [choosing, setChoosing] = useState<keyof Place>();
  const [outcome, setOutcome] = useState<InvitingOutcome>();
  const customerId = idSchema.safeParse(route.params?.customerId).data;

  function describe(invited: Invitation[]): string {
    const [{ email = '', customerId: tiedTo } = {}, another] = invited;
    if (another)
      return i18n.t(
        'Invitations will be mailed to {count, plural, one {# address} other {# addresses}}',
        { count: invited.length },
      );
    const customer = customers.find(({ id }) => id === tiedTo);
    return customer
      ? i18n.t(
          'An invitation to see the shipments of {customer} will be mailed to {email}',
          { customer: customer.name, email },
        )
      : i18n.t('An invitation will be mailed to {email}', { email });
  }

  function finish(invited: Invitation[]): void {
    notify(describe(invited));
    if (navigation.isFocused()) navigation.goBack();
  }

  async function send({
    email: addresses,
    ...terms
  }: z.output<typeof schema>): Promise<void> {
    setOutcome(undefined);
    if (addresses.length <= 1) {
      const { email } = parseOrRefuse(oneAddressSchema, {
        email: addresses[0] ?? '',
      });
      return finish([await inviteOne(email, terms)]);
    }
    const result = await inviteEach(addresses, terms);
    if (result.left.length === 0) return finish(result.invited);
    setOutcome(result);
    form.setValue('email', result.left.map(each => each.address).join('\n'));
    refuseIf(result.problem ?? null);
  }

  const form = useServerForm({
    schema,
    defaultValues: {
      email: '',
      homeSiteId: null,
      ...(customerId ? { role: 'viewer', customerId } : { role: 'operator' }),
    },
    send: values => send(asShown(values)),
  });
  useDraftForm('fields', form);
  const { control } = form;
  const { isSubmitting } = form.formState;
  const { field: role } = useController({ control, name: 'role' });
  const { email: typed = '', ...person } = asShown({
    ...useWatch({ control }),
    role: role.value,
  });
  const addresses = addressesIn(typed);
  const lines = typed.split('\n').length;
  const faults = outcome?.left
    .filter(({ address }) => addresses.includes(address))
    .flatMap(({ fault }) => fault ?? [])
    .join('\n');

  return (
    <SettingsPage screen="Users">
      <SettingsEditor
        title={i18n.t('Invite someone')}
        saveLabel={i18n.t('Send')}
        form={form}
      >
        {editor => (
          <>
            {!!outcome?.invited.length && (
              <Banner
                inset
                tone="done"
                title={describe(outcome.invited)}
                message={i18n.t('The others stay in the field.')}
              />
            )}
            <Group
              form
              footer={i18n.t('They join by following a link in an e-mail.')}
            >
              <FormField
                {...emailInput()}
                {...listInput(Math.max(lines, addresses.length) + 1)}
                {...(faults && { error: faults })}
                hint={i18n.t(
                  'For several people, paste their addresses or put commas between them.',
                )}
                autoFocus
                control={control}
                name="email"
                editable={!isSubmitting || addresses.length <= 1}
                // Enter sends, until the field holds several lines. A browser goes by `blurOnSubmit`.
                submitBehavior={lines > 1 ? 'newline' : 'submit'}
                blurOnSubmit={lines === 1}
                onSubmitEditing={editor.save}
              />
            </Group>
            <RoleChoice value={role.value} onChange={role.onChange} />
            <PlaceGroups person={person} onOpen={setChoosing} />
            {choosing && (
              <PlaceSheet
                field={choosing}
                person={person}
                onChoose={id =>
                  form.setValue(choosing, id, { shouldDirty: true })
                }
                onClose={() => setChoosing(undefined)}
              />
            )}
          </>
        )}
      </SettingsEditor>
    </SettingsPage>
  );
}
