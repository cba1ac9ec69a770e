import type { ReactElement } from 'react';

import { countOf } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { useCustomers } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import type { ScreenProps } from '@app/navigation/routes';

import { CustomerTemplateGroup } from '../components/CustomerTemplateGroup';
import { EntryList } from '../components/EntryList';

const WORDS = {
  title: 'Customers',
  add: 'New customer',
  search: 'Search customers',
  none: 'No customers yet',
  about:
    'A shipment can belong to a customer, who can be mailed its photos, or sign in to see only their own.',
};

export function CustomersScreen({
  navigation,
}: ScreenProps<'Customers'>): ReactElement {
  const customers = useCustomers();
  return (
    <SettingsPage name="Customers">
      <EntryList
        words={WORDS}
        icon="briefcase-outline"
        entries={customers}
        describe={({ contacts, mailOnSubmit, archived }) => ({
          detail:
            contacts.length > 0
              ? countOf(contacts.length, 'contact')
              : 'No contacts',
          badge: mailOnSubmit && !archived && (
            <Badge tone="accent" label="Mail on Submit" />
          ),
        })}
        onOpen={customerId =>
          navigation.navigate('CustomerEditor', { customerId })
        }
      >
        <CustomerTemplateGroup />
      </EntryList>
    </SettingsPage>
  );
}
