import { readdirSync } from 'node:fs';

import { openSync } from 'fontkit';
import { expect, test } from 'vitest';

import { inCheckout } from '../environment/checkout';

test('the phone app’s fonts have every Spanish, Polish and Vietnamese letter', () => {
  const toned = Array.from('aăâeêioôơuưy').flatMap(vowel =>
    Array.from('\u0300\u0301\u0303\u0309\u0323', tone =>
      (vowel + tone).normalize(),
    ),
  );
  const letters = `${toned.join('')}ăâêôơưđąćęłńóśźżñü¿¡`;
  const folder = inCheckout('App/assets/fonts');
  for (const file of readdirSync(folder).filter(name =>
    name.endsWith('.ttf'),
  )) {
    const font = openSync(`${folder}/${file}`);
    const missing = Array.from(letters + letters.toUpperCase()).filter(
      letter => !font.hasGlyphForCodePoint(letter.codePointAt(0)),
    );
    expect(missing, file).toEqual([]);
  }
});
