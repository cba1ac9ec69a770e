import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { compileMessageOrThrow } from '@lingui/message-utils/compileMessage';
import { describe, expect, test } from 'vitest';

import { placeholdersOf } from '../dev/lint/whole-messages.js';

const config = getConfig();
const parts = await Promise.all(
  (await getCatalogs(config)).map(async catalogue => ({
    inSource: await catalogue.collect(),
    translated: await catalogue.readAll(),
  })),
);

/** The forms that each plural in a compiled message offers. */
const pluralsIn = tokens =>
  tokens
    .filter(Array.isArray)
    .flatMap(([, type, cases = {}]) => [
      ...(type === 'plural' ? [Object.keys(cases)] : []),
      ...Object.values(cases).filter(Array.isArray).flatMap(pluralsIn),
    ]);

describe.each(config.locales)('the catalogues in %s', language => {
  const messages = parts.flatMap(({ inSource, translated }) =>
    Object.entries(inSource).map(([id, { message = id }]) => ({
      id,
      english: message,
      text: translated[language][id]?.translation ?? '',
    })),
  );

  test('translate every message in the source, and no other', () => {
    expect(messages.length).toBeGreaterThan(2000);
    expect(messages.filter(({ text }) => !text)).toEqual([]);
    expect(
      parts.flatMap(({ inSource, translated }) =>
        Object.keys(translated[language]).filter(id => !(id in inSource)),
      ),
    ).toEqual([]);
  });

  test('show the same values as the English', () => {
    const differs = ({ english, text }) =>
      text && String(placeholdersOf(text)) !== String(placeholdersOf(english));
    expect(messages.filter(differs)).toEqual([]);
  });

  test("have all the language's plural forms", () => {
    const rules = new Intl.PluralRules(language);
    const needed = ['other', ...[1, 2, 5].map(count => rules.select(count))];
    const lacksOne = forms => needed.some(form => !forms.includes(form));
    expect(
      messages.filter(({ text }) =>
        pluralsIn(compileMessageOrThrow(text)).some(lacksOne),
      ),
    ).toEqual([]);
  });

  // The parts' catalogues are merged when they are loaded.
  test('agree on a message that two parts share', () => {
    const last = new Map(messages.map(({ id, text }) => [id, text]));
    expect(messages.filter(({ id, text }) => last.get(id) !== text)).toEqual(
      [],
    );
  });
});
