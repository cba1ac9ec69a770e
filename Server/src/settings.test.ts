import { expect, test } from 'vitest';

import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://stowshot:secret@127.0.0.1/stowshot',
  AUTH_SECRET: 'x'.repeat(32),
  PUBLIC_URL: 'https://stowshot.test/',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'photos@stowshot.test',
  MEDIA_DIR: 'media',
};

test('the defaults are the safe ones', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' })).toMatchObject({
    PUBLIC_URL: 'https://stowshot.test',
    HOST: '127.0.0.1',
    PORT: 3000,
    SIGN_UP: 'invite',
    TRUST_PROXY: 0,
  });
});

test.each(Object.keys(REQUIRED))('a missing %s is named', name => {
  expect(() => readSettings({ ...REQUIRED, [name]: undefined })).toThrow(
    `${name} is missing`,
  );
});

test.each([
  ['DATABASE_URL', 'stowshot'],
  ['AUTH_SECRET', 'short'],
  ['PUBLIC_URL', 'stowshot.test'],
  ['PUBLIC_URL', 'https://stowshot.test/photos'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Stowshot'],
  ['PORT', 'eighty'],
  ['SIGN_UP', 'yes'],
  ['TRUST_PROXY', 'true'],
])('%s=%s is refused by name', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
    new RegExp(`^${name} must be [^\n]+$`),
  );
});
