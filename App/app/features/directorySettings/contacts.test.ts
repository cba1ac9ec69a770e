import { expect, test } from 'vitest';

import { contactsSchema } from './contacts';

test.each([
  'jane@acme.test\r\n\r\nBob@acme.test\njane@acme.test',
  'jane@acme.test, bob@acme.test;',
  'jane@acme.test bob@acme.test',
  '"jane@acme.test","bob@acme.test",',
  "Doe, Jane (Sales) <jane@acme.test>; 'bob@acme.test'",
  'jane@acme.test, "Bob @ Acme; Claims" <bob@acme.test>',
  'Jane Doe\tjane@acme.test\t+47 1234\nBob\tbob@acme.test',
  'jane@acme.test (Jane Doe), Bob [mailto:bob@acme.test]',
])('both addresses are found in %j', text => {
  expect(contactsSchema.parse(text)).toEqual([
    'jane@acme.test',
    'bob@acme.test',
  ]);
});

test.each([
  ['jane@acme.test, bob.acme.test', 'bob.acme.test'],
  ['jane doe@acme.test', 'jane doe@acme.test'],
  ['bob@acme.test; jane,doe@acme.test', 'jane,doe@acme.test'],
  ['Jane <jane@@acme.test>', 'jane@@acme.test'],
])('the slip in %j is named', (text, slip) => {
  expect(contactsSchema.safeParse(text).error.issues).toMatchObject([
    { path: [], message: `“${slip}” is not an e-mail address` },
  ]);
});
