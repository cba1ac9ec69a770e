import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { useCustomers } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { WithRecord } from '@app/features/settings/components/WithRecord';
import type { ScreenProps } from '@app/navigation/routes';

import { CustomerForm } from '../components/CustomerForm';

export function CustomerEditorScreen({
  route,
}: ScreenProps<'CustomerEditor'>): ReactElement {
  const customers = useCustomers();
  return (
    <SettingsPage screen="Customers">
      <WithRecord
        title={i18n.t('Customer')}
        notFound={i18n.t('Customer not found')}
        id={route.params.customerId}
        records={customers}
      >
        {customer => <CustomerForm customer={customer} />}
      </WithRecord>
    </SettingsPage>
  );
}
