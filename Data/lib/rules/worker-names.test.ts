import { expect, test } from 'vitest';

import { nameErrors, namesIn } from './worker-names';

test.each([
  ['Ana Ruiz\r\n\r\n  Ben   Li \n', 'Ana Ruiz|Ben Li'],
  ['Ana Ruiz, Ben Li', 'Ana Ruiz|Ben Li'],
  ['Ana Ruiz,\nBen Li,', 'Ana Ruiz|Ben Li'],
  ['Ana, Ben, Cy\nDi', 'Ana|Ben|Cy|Di'],
  ['Ruiz, Ana\nLi, Ben', 'Ruiz, Ana|Li, Ben'],
  ['Ruiz, Ana; Li, Ben;', 'Ruiz, Ana|Li, Ben'],
  ['"Ruiz, Ana"', 'Ruiz, Ana'],
  ['1\tAna\tRuiz\n2\tBen\tLi', 'Ana Ruiz|Ben Li'],
  ['1. Ana 2\n2) Ben\n• Cy\n- Anne-Marie', 'Ana 2|Ben|Cy|Anne-Marie'],
  ['1、王伟\n2、李娜、张敏', '王伟|李娜|张敏'],
  [' \n,;', ''],
])('the pasted list %j', (text, names) => {
  expect(namesIn(text).join('|')).toBe(names);
});

test('namesakes must be told apart, though an accent is enough', () => {
  expect(
    nameErrors(
      ['ana  RUIZ', 'Lê Hà', 'Lê Hạ', 'Lê Hà'.normalize('NFD'), 'Former user'],
      ['Ana Ruiz'],
    ),
  ).toEqual([
    expect.stringContaining('already a member'),
    undefined,
    undefined,
    expect.stringContaining('in this list twice'),
    expect.stringContaining('Choose another name'),
  ]);
});

test('invisible characters make no name', () => {
  expect(namesIn('Ana Ruiz\n\u200b\nBen Li')).toEqual(['Ana Ruiz', 'Ben Li']);
  expect(nameErrors(['\u200b'], [])).toEqual(['Name is required']);
});
