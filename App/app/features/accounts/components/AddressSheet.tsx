import type { ReactElement } from 'react';

import { emailSchema, i18n } from '@stowshot/data';

import { FieldSheet } from '@app/components/FieldSheet';

import { emailInput } from '../inputs';

interface AddressSheetProps {
  email: string;
  note: string | undefined;
  send: (email: string) => Promise<unknown>;
  onClose: () => void;
}

/** Has a mail sent again, to its address as corrected. */
export function AddressSheet({
  email,
  ...sheet
}: AddressSheetProps): ReactElement {
  return (
    <FieldSheet
      title={i18n.t('Correct the address')}
      input={{ ...emailInput(), returnKeyType: 'send' }}
      value={email}
      schema={emailSchema}
      action={{ icon: 'email-outline', label: i18n.t('Send again') }}
      {...sheet}
    />
  );
}
