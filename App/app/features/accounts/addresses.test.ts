import { expect, test } from 'vitest';

import { mailedLinkSchema, serverUrlSchema } from './addresses';

test.each([
  ['photos.example.com', 'https://photos.example.com'],
  [' Photos.Example.com/ ', 'https://photos.example.com'],
  ['photos.example.com:8443', 'https://photos.example.com:8443'],
  ['https://photos.example.com/shipments?q=R1', 'https://photos.example.com'],
  ['http://192.0.2.7:3000', 'http://192.0.2.7:3000'],
])('typing %j names the server %s', (typed, serverUrl) => {
  expect(serverUrlSchema.parse(typed)).toBe(serverUrl);
});

test.each(['', 'our server', 'ftp://example.com', 'https://'])(
  'typing %j for the server gets an example',
  typed => {
    expect(serverUrlSchema.safeParse(typed).error?.issues[0]?.message).toBe(
      'Enter an address such as stowshot.company.com',
    );
  },
);

test.each([
  ['/sign-up/confirm', 'SignUpConfirm'],
  ['/reset/confirm', 'ResetConfirm'],
  ['/invitation', 'Invitation'],
])('a pasted %s link names its server, screen and code', (path, screen) => {
  expect(
    mailedLinkSchema.parse(` https://example.com:8443${path}?code=a-B_9\n`),
  ).toEqual({ serverUrl: 'https://example.com:8443', screen, code: 'a-B_9' });
});

test.each([
  'a-B_9',
  'https://example.com/invitation',
  'https://example.com/shipments?code=a-B_9',
])('pasting %j asks for the whole link', pasted => {
  expect(mailedLinkSchema.safeParse(pasted).error?.issues[0]?.message).toBe(
    'Paste the whole link from the e-mail',
  );
});
