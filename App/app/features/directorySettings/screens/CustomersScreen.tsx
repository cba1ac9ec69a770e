import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { useCustomers } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import type { ScreenProps } from '@app/navigation/routes';

import { CustomerTemplateGroup } from '../components/CustomerTemplateGroup';
import { EntryList, type EntryListWords } from '../components/EntryList';

const words = (): EntryListWords => ({
  title: i18n.t('Customers'),
  add: i18n.t('New customer'),
  search: i18n.t('Search customers'),
  none: i18n.t('No customers yet'),
  about: i18n.t(
    'A shipment can belong to a customer, who can be mailed its photos, or sign in to see only their own.',
  ),
});

export function CustomersScreen({
  navigation,
}: ScreenProps<'Customers'>): ReactElement {
  const customers = useCustomers();
  return (
    <SettingsPage screen="Customers">
      <EntryList
        words={words()}
        icon="briefcase-outline"
        entries={customers}
        describe={({ contacts, mailOnSubmit, archived }) => ({
          detail:
            contacts.length > 0
              ? i18n.t('{count, plural, one {# contact} other {# contacts}}', {
                  count: contacts.length,
                })
              : i18n.t('No contacts'),
          badge: mailOnSubmit && !archived && (
            <Badge tone="accent" label={i18n.t('Mail on Submit')} />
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
