import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useController, useWatch } from 'react-hook-form';
import { v7 as newId } from 'uuid';

import { type Customer, customerFieldsSchema, i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row, SwitchRow } from '@app/components/Row';
import { FormField } from '@app/components/TextField';
import { useBackend } from '@app/data';
import { emailInput } from '@app/features/accounts/inputs';
import {
  CrossingSheet,
  type FieldWording,
} from '@app/features/settings/components/CrossingSheet';
import { SettingsEditor } from '@app/features/settings/components/SettingsEditor';
import { useRecordForm } from '@app/features/settings/hooks/useRecordForm';

import { contactsSchema } from '../contacts';
import { usePeopleOf } from '../hooks/usePeopleOf';
import { EntryActions } from './EntryActions';
import { EntryPeople } from './EntryPeople';

const schema = customerFieldsSchema
  .pick({ name: true, mailOnSubmit: true })
  .extend({ contacts: contactsSchema });

const wording = (): FieldWording<Pick<Customer, 'name' | 'contacts'>> => ({
  name: { label: i18n.t('Customer name') },
  contacts: { label: i18n.t('Contacts'), show: all => all.join('\n') },
});

/** Edits a customer or, given none, adds one. */
export function CustomerForm({
  customer,
}: {
  customer?: Customer;
}): ReactElement {
  const navigation = useNavigation();
  const backend = useBackend();
  const [id] = useState(() => customer?.id ?? newId());
  const { name = '', contacts = [], mailOnSubmit = false } = customer ?? {};
  const { form, question } = useRecordForm({
    schema,
    defaultValues: { name, mailOnSubmit, contacts: contacts.join('\n') },
    record: customer,
    update: edit => backend.call('updateCustomer', { id, ...edit }),
    create: values => backend.call('createCustomer', { id, ...values }),
    notice: i18n.t('Customer saved'),
  });
  const { control } = form;
  const typed = useWatch({ control, name: 'contacts' });
  const { field: mailing } = useController({ control, name: 'mailOnSubmit' });
  const viewers = usePeopleOf('customerId', id);

  function aboutMailing(): string {
    if (customer?.archived)
      return i18n.t('Nobody is mailed while this customer is archived.');
    if (mailing.value && !typed.trim())
      return i18n.t('Nobody is mailed until you add a contact.');
    return i18n.t(
      'Each contact gets their own link to every shipment that is submitted from now on, once its last photo has arrived.',
    );
  }

  return (
    <SettingsEditor
      title={customer ? i18n.t('Edit customer') : i18n.t('New customer')}
      form={form}
    >
      {editor => (
        <>
          <Group form>
            <FormField
              control={control}
              name="name"
              label={i18n.t('Customer name')}
              required
              autoFocus={!customer}
              autoCapitalize="words"
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus('contacts')}
            />
            <FormField
              {...emailInput()}
              control={control}
              name="contacts"
              label={i18n.t('Contacts')}
              hint={i18n.t(
                'E-mail addresses, one on each line. You can paste them from a mail or a spreadsheet.',
              )}
              autoComplete="off"
              multiline
              numberOfLines={Math.max(3, typed.split('\n').length)}
            />
          </Group>
          <Group footer={aboutMailing()}>
            <SwitchRow
              label={i18n.t('Mail on Submit')}
              value={!!mailing.value}
              onChange={mailing.onChange}
            />
          </Group>
          {customer && (
            <>
              <EntryPeople
                label={i18n.t('Viewers')}
                footer={i18n.t(
                  'They sign in, and see only this customer’s submitted and closed shipments.',
                )}
                people={viewers}
              >
                <Row
                  kind="action"
                  icon="account-plus-outline"
                  label={i18n.t('Invite a viewer')}
                  onPress={() =>
                    navigation.navigate('InviteUser', { customerId: id })
                  }
                />
              </EntryPeople>
              <EntryActions
                kind="customer"
                entry={customer}
                hasNobody={viewers.hasNobody}
                editor={editor}
              />
            </>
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
