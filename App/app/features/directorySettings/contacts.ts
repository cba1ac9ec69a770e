import * as z from 'zod';

import { customerFieldsSchema, emailSchema } from '@stowshot/data';

const NAME_THEN_ADDRESS =
  /(?:"[^"\n]*"|[^@<>;"\n])*[<([]([^<>()[\]]*@[^<>()[\]]*)[>)\]]/;
const REMARK = /\([^()@]*\)/;
const WORD = /([^\s,;]+)/;
const PARTS = new RegExp(
  [NAME_THEN_ADDRESS, REMARK, WORD].map(part => part.source).join('|'),
  'g',
);

/** A spreadsheet's row has the name and telephone in cells of their own. */
function addressCellsOf(line: string): string[] {
  const cells = line.split('\t').filter(cell => cell.includes('@'));
  return cells.length > 0 ? cells : [line];
}

/** Leaves out only what is plainly a name. Any other word stays, so that a mistyped address is refused, not dropped. */
function addressesIn(text: string): string[] {
  return text
    .split('\n')
    .flatMap(addressCellsOf)
    .flatMap(cell => [...cell.matchAll(PARTS)])
    .flatMap(([, bracketed, word]) => bracketed ?? word ?? [])
    .map(address => address.replace(/^['"]?(mailto:)?|['"]$/gi, ''));
}

/** A customer's contacts, as typed or as pasted from a mail program or a spreadsheet. */
export const contactsSchema = z
  .string()
  .transform(addressesIn)
  .superRefine((addresses, context) => {
    const wrong = addresses.find(
      address => !emailSchema.safeParse(address).success,
    );
    if (wrong !== undefined)
      context.addIssue(`“${wrong}” is not an e-mail address`);
  })
  .pipe(customerFieldsSchema.shape.contacts.unwrap());
