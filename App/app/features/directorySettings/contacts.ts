import * as z from 'zod';

import { customerFieldsSchema, emailSchema } from '@stowshot/data';

import { addressesIn, notAnAddress } from '@app/features/users/addressesIn';

/** A customer's contacts, as typed or as pasted from a mail program or a spreadsheet. */
export const contactsSchema = z
  .string()
  .transform(addressesIn)
  .superRefine((addresses, context) => {
    const wrong = addresses.find(
      address => !emailSchema.safeParse(address).success,
    );
    if (wrong !== undefined) context.addIssue(notAnAddress(wrong));
  })
  .pipe(customerFieldsSchema.shape.contacts.unwrap());
