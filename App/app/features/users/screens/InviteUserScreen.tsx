import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import {
  type CallInput,
  endpoints,
  idSchema,
  type Invitation,
  type Place,
  type Role,
} from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { useDraftForm } from '@app/components/Editor';
import { Group } from '@app/components/Group';
import { FormField } from '@app/components/TextField';
import { useBackend, useCustomers } from '@app/data';
import { EMAIL_INPUT } from '@app/features/accounts/inputs';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { useSettingsForm } from '@app/features/settings/hooks/useSettingsForm';
import type { ScreenProps } from '@app/navigation/routes';
import { problemOf } from '@app/utils/problemOf';

import { PlaceGroups, PlaceSheet } from '../components/PlaceGroups';
import { RoleChoice } from '../components/RoleChoice';
import { liftingQuestion } from '../liftingQuestion';

/** The form keeps a choice while its row is hidden. Only a viewer has a customer, and then no home site. */
function asShown<Values extends Partial<Place> & { role: Role }>(
  values: Values,
): Values {
  if (values.role !== 'viewer') return { ...values, customerId: undefined };
  return values.customerId ? { ...values, homeSiteId: null } : values;
}

export function InviteUserScreen({
  route,
}: ScreenProps<'InviteUser'>): ReactElement {
  const backend = useBackend();
  const confirm = useConfirm();
  const customers = useCustomers();
  const [choosing, setChoosing] = useState<keyof Place>();
  const customerId = idSchema.safeParse(route.params?.customerId).data;

  // While no customer is named, an address that has been tied to one stays so, and is refused another role or a home site.
  async function send(values: CallInput<'inviteUser'>): Promise<Invitation> {
    try {
      return await backend.call('inviteUser', values);
    } catch (error) {
      const { fields } = problemOf(error);
      const isTied = fields?.customerId ?? fields?.homeSiteId;
      if (!isTied || !(await confirm(liftingQuestion(values.email))))
        throw error;
      return backend.call('inviteUser', { ...values, customerId: null });
    }
  }

  const form = useSettingsForm({
    schema: endpoints.inviteUser.input,
    defaultValues: {
      email: '',
      homeSiteId: null,
      ...(customerId ? { role: 'viewer', customerId } : { role: 'operator' }),
    },
    send: values => send(asShown(values)),
    notice({ email, customerId: tiedTo }) {
      const customer = customers.find(({ id }) => id === tiedTo);
      return customer
        ? `An invitation to see the shipments of ${customer.name} will be mailed to ${email}`
        : `An invitation will be mailed to ${email}`;
    },
  });
  useDraftForm('fields', form);
  const { control } = form;
  const { field: role } = useController({ control, name: 'role' });
  const person = asShown({ ...useWatch({ control }), role: role.value });

  return (
    <SettingsPage name="Users">
      <SettingsEditor title="Invite someone" saveLabel="Send" form={form}>
        {editor => (
          <>
            <Group form footer="They join by following a link in an e-mail.">
              <FormField
                {...EMAIL_INPUT}
                autoComplete="off"
                autoFocus
                control={control}
                name="email"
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
