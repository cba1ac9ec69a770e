import type { ReactElement } from 'react';

import { emailSchema } from '@stowshot/data';

import { FieldSheet } from '@app/components/FieldSheet';

import { EMAIL_INPUT } from '../inputs';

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
      title="Correct the address"
      input={{ ...EMAIL_INPUT, returnKeyType: 'send' }}
      value={email}
      schema={emailSchema}
      action={{ icon: 'email-outline', label: 'Send again' }}
      {...sheet}
    />
  );
}
