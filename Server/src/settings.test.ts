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
const S3_KEYS = { S3_ACCESS_KEY: 'access', S3_SECRET_KEY: 'secret' };

test('the defaults are the safe ones', () => {
  expect(readSettings({ ...REQUIRED, PORT: '' })).toMatchObject({
    PUBLIC_URL: 'https://stowshot.test',
    HOST: '127.0.0.1',
    PORT: 3000,
    SIGN_UP: 'invite',
    TRUST_PROXY: 0,
    WEBHOOK_ALLOW: [],
  });
});

test('webhooks can be allowed addresses and ranges of both families', () => {
  const WEBHOOK_ALLOW = '127.0.0.1, 127.0.1.0/24,0:0::1 ,::1/127';
  expect(readSettings({ ...REQUIRED, WEBHOOK_ALLOW }).WEBHOOK_ALLOW).toEqual([
    '127.0.0.1/32',
    '127.0.1.0/24',
    '0:0::1/128',
    '::1/127',
  ]);
});

test.each(Object.keys(REQUIRED))('a missing %s is named', name => {
  expect(() => readSettings({ ...REQUIRED, [name]: undefined })).toThrow(
    `${name} is missing`,
  );
});

test('an object store needs its keys, and no folder', () => {
  const { MEDIA_DIR, ...others } = REQUIRED;
  const withStore = { ...others, S3_URL: 'http://127.0.0.1:8333/photos' };
  expect(() => readSettings(withStore)).toThrow(
    /^S3_ACCESS_KEY is missing.*\nS3_SECRET_KEY is missing/,
  );
  expect(readSettings({ ...withStore, ...S3_KEYS })).toMatchObject({
    MEDIA_DIR: '',
    S3_URL: withStore.S3_URL,
  });
});

test.each([
  ['DATABASE_URL', 'stowshot'],
  ['AUTH_SECRET', 'short'],
  ['PUBLIC_URL', 'stowshot.test'],
  ['PUBLIC_URL', 'https://stowshot.test/photos'],
  ['SMTP_URL', 'localhost:25'],
  ['MAIL_FROM', 'Stowshot'],
  ['S3_URL', 'http://127.0.0.1:8333'],
  ['PORT', 'eighty'],
  ['SIGN_UP', 'yes'],
  ['READ_PHOTO_TEXT', 'true'],
  ['TRUST_PROXY', 'true'],
  ['WEBHOOK_ALLOW', 'localhost'],
  ['WEBHOOK_ALLOW', '127.0.0.1:4000'],
  ['WEBHOOK_ALLOW', '127.0.0.1,127.0.0.0/33,*'],
])('%s=%s is refused by name', (name, value) => {
  expect(() =>
    readSettings({ ...REQUIRED, ...S3_KEYS, [name]: value }),
  ).toThrow(new RegExp(`^${name} must be [^\n]+$`));
});
