import fc from 'fast-check';
import { expect, test } from 'vitest';

import { instantSchema, lineSchema } from './fields';
import { organisationFieldsSchema } from './organisation';
import { templateFieldsSchema } from './report';
import { shipmentFieldsSchema } from './shipment';
import { stepFieldsSchema, tagItemFieldsSchema } from './step';
import {
  displayNameSchema,
  emailSchema,
  mailedCodeSchema,
  shownName,
} from './user';

const accepts = schema => value => schema.safeParse(value).success;

test('a line is counted in characters, trimmed, and cleared of control characters', () => {
  const line = lineSchema(() => 'Name', 3);
  expect(line.parse(' 📦📦📦 ')).toBe('📦📦📦');
  expect(line.parse('a\r\nb')).toBe('a b');
  expect(['abcd', ' \t', 'a\0', '\ud83d'].filter(accepts(line))).toEqual([]);
});

test.each([
  ['a reference', 40, shipmentFieldsSchema.shape.reference],
  ['a display name', 60, displayNameSchema],
])('%s has 1 to %i characters', (_, most, schema) => {
  const fits = length => accepts(schema)('x'.repeat(length));
  expect([0, 1, most, most + 1].filter(fits)).toEqual([1, most]);
});

test('a time that was accepted is still valid when it comes back in UTC', () => {
  const edge = fc.constantFrom(
    '1899-12-31T23:30:00',
    '1900-01-01T00:30:00',
    '2999-12-31T23:30:00',
    '3000-01-01T00:30:00',
  );
  fc.assert(
    fc.property(
      edge,
      fc.constantFrom('Z', '+05:00', '-05:00'),
      (time, zone) => {
        const isInstant = accepts(instantSchema);
        expect(isInstant(time + zone)).toBe(
          isInstant(new Date(time + zone).toISOString()),
        );
      },
    ),
  );
});

test("a shipment's numbers are stored normalised, and an empty one as null", () => {
  expect(
    shipmentFieldsSchema.parse({
      reference: 'R1',
      containerNo: 'csqu 305438-3',
      sealNo: ' ',
    }),
  ).toEqual({
    reference: 'R1',
    containerNo: 'CSQU3054383',
    sealNo: null,
  });
});

test('a title is never required', () => {
  expect(
    tagItemFieldsSchema.parse({
      kind: 'title',
      label: 'Door side',
      required: true,
    }).required,
  ).toBe(false);
});

test('a step has at most 100 items', () => {
  const stepWith = count => ({
    name: 'Loading',
    items: Array(count).fill({ kind: 'text', label: 'Note' }),
  });
  expect([100, 101].map(stepWith).map(accepts(stepFieldsSchema))).toEqual([
    true,
    false,
  ]);
});

test('the QR split length is a whole number from 1 to 50', () => {
  expect(
    [0, 1, 1.5, 50, 51].filter(
      accepts(organisationFieldsSchema.shape.qrSplitLength),
    ),
  ).toEqual([1, 50]);
});

test('a template has 1 to 8 columns and 1 to 4 photos in a row', () => {
  const { columns, photosPerRow } = templateFieldsSchema.shape;
  const takesColumns = length =>
    accepts(columns)(Array.from({ length }, () => crypto.randomUUID()));
  expect([0, 1, 8, 9].filter(takesColumns)).toEqual([1, 8]);
  expect([0, 1, 4, 5].filter(accepts(photosPerRow))).toEqual([1, 4]);
});

test('an e-mail address ignores case and surrounding spaces', () => {
  expect(emailSchema.parse(' Admin@Demo.TEST ')).toBe('admin@demo.test');
});

test('a pasted link works as its code', () => {
  expect(
    mailedCodeSchema.parse(
      'https://photos.test/invitation?code=a-B_9&from=mail',
    ),
  ).toBe('a-B_9');
});

test.each([
  'Former user',
  'FORMER  USER.',
  'former_user',
  'Former user (Anna)',
  '(a former user)',
  'Fórmer\u200b\u3164üser',
  'Ｆｏｒｍｅｒ 𝘂𝘀𝗲𝗿',
  'F\u043erm\u0435r u\u0455er',
  'F0rrner user',
  'ꜰᴏʀᴍᴇʀ ᴜꜱᴇʀ',
  '\u202eresu remroF',
])('nobody can take the name %j', name => {
  expect(displayNameSchema.safeParse(name).error?.message).toContain(
    'Choose another name',
  );
});

test.each(['Ann Former', 'Transformer user', 'Farmer Usher', 'Фёдор Мусин'])(
  'the name %j is free',
  name => expect(displayNameSchema.parse(name)).toBe(name),
);

test('a removed or unknown person shows as "Former user"', () => {
  const people = [
    { displayName: 'Operator', active: true },
    { displayName: 'Operator', active: false },
    undefined,
  ];
  expect(people.map(shownName)).toEqual([
    'Operator',
    'Former user',
    'Former user',
  ]);
});
