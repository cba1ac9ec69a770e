import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test, vi } from 'vitest';

import type { Session } from '@stowshot/data';

import { apiClient } from '../../dev/api-client';
import { bearerOf, send } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

// Hashing takes its real time here, because requests race it.
const server = await startTestServer({ TRUST_PROXY: '1' }, () => ({
  passwordCost: undefined,
}));
afterAll(server.stop);
const { mailbox, pool } = server;
const anyone = apiClient(server.url);
const password = 'a long password';
const newEmail = () => `${randomUUID()}@new.test`;

async function mailed(route: 'signUp' | 'requestReset', email: string) {
  await anyone(route, { email });
  return mailbox.nextMailTo(email);
}
const confirm = (code: string) =>
  anyone('confirmSignUp', { code, password, displayName: 'Founder' });
const signUp = async () => confirm((await mailed('signUp', newEmail())).code);
const as = (session: Session) => apiClient(server.url, session.accessToken);
const statusOf = (call: Promise<unknown>) =>
  call.then(
    () => 200,
    error => error.problem.status,
  );

describe('signing up', () => {
  test('a mailed link makes an account, which founds an organisation on the same token', async () => {
    const email = newEmail();
    await anyone('signUp', { email: ` ${email.toUpperCase()} ` });
    const mail = await mailbox.nextMailTo(email);
    expect(mail.link).toMatch(
      /^http:\/\/stowshot.test\/sign-up\/confirm\?code=\w{32}$/,
    );
    expect(mail.html).toContain(`href="${mail.link}"`);

    const session = await confirm(mail.link);
    expect(session.user).toMatchObject({ email, orgId: null });
    expect(await statusOf(as(session)('listShipments', {}))).toBe(403);
    const fields = { name: 'Quay', timeZone: 'Asia/Tokyo' };
    const founded = await as(session)('enterOrganisation', fields);
    expect(founded).toMatchObject({ ...fields, qrSplitLength: 11 });
    expect(await as(session)('getMe', {})).toMatchObject({
      orgId: founded.id,
      role: 'admin',
    });
    expect((await as(session)('listSteps', {})).items).toHaveLength(5);
    expect((await as(session)('listTemplates', {})).items).toEqual([]);
  });

  test('a code works once, for one purpose, and not for ever', async () => {
    const { code } = await mailed('signUp', newEmail());
    expect(await statusOf(anyone('confirmReset', { code, password }))).toBe(
      422,
    );
    const twice = await Promise.all([code, code].map(confirm).map(statusOf));
    expect(twice.sort()).toEqual([200, 422]);

    const late = await mailed('signUp', newEmail());
    await pool.query(
      `update mailed_codes set expires_at = now() - interval '1 second'`,
    );
    expect((await refusalOf(confirm(late.code))).code).toBe('invalid_code');
  });

  test('a code lasts as long as its mail says', async () => {
    for (const [route, email, hours] of [
      ['signUp', newEmail(), 24],
      ['requestReset', (await signUp()).user.email, 2],
    ] as const) {
      expect((await mailed(route, email)).text).toContain(`for ${hours} hours`);
      const { rows } = await pool.query(
        `select round(date_part('epoch', expires_at - now()) / 3600) as hours from mailed_codes where email = $1`,
        [email],
      );
      expect(rows).toEqual([{ hours }]);
    }
  });

  test('no reply tells who has an account, and signing up again cannot change it', async () => {
    const { email } = (await signUp()).user;
    for (const route of ['signUp', 'requestReset', 'signIn'] as const) {
      const replyTo = async (address: string) => {
        const response = await send(server, route, {
          email: address,
          password: 'wrong',
        });
        return [response.status, await response.text()];
      };
      expect(await replyTo(email)).toEqual(await replyTo(newEmail()));
      if (route === 'signUp')
        expect((await mailbox.nextMailTo(email)).code).toBe('');
    }
  });

  test('a mail that cannot be sent is tried again', async () => {
    vi.spyOn(server.parts.mailer, 'send').mockRejectedValueOnce(
      new Error('Mail server down'),
    );
    expect((await signUp()).user.displayName).toBe('Founder');
    expect(server.log.join()).toContain('Mail server down');
  });
});

describe('passwords', () => {
  test('a reset ends every other sign-in and link', async () => {
    const old = await signUp();
    const { email } = old.user;
    const links = [
      await mailed('requestReset', email),
      await mailed('requestReset', email),
    ];
    const reset = ({ code }: { code: string }) =>
      anyone('confirmReset', { code, password: 'a new password' });
    const fresh = await reset(links[0]!);

    expect(await statusOf(as(fresh)('getMe', {}))).toBe(200);
    expect(await statusOf(as(old)('getMe', {}))).toBe(401);
    expect(await statusOf(anyone('refresh', old))).toBe(401);
    expect(await statusOf(anyone('signIn', { email, password }))).toBe(401);
    expect(await statusOf(reset(links[1]!))).toBe(422);
  });

  test('a change needs the current password, and spares only its own sign-in', async () => {
    const here = await signUp();
    const { email } = here.user;
    const elsewhere = await anyone('signIn', { email, password });
    const change = (currentPassword: string) =>
      as(here)('changePassword', {
        currentPassword,
        password: 'caf\u00e9 au lait',
      });

    expect((await refusalOf(change('wrong'))).fields).toHaveProperty(
      'currentPassword',
    );
    await change(password);
    expect(await statusOf(as(here)('getMe', {}))).toBe(200);
    expect(await statusOf(as(elsewhere)('getMe', {}))).toBe(401);
    expect(
      await statusOf(
        anyone('signIn', { email, password: 'cafe\u0301 au lait' }),
      ),
    ).toBe(200);
  });
});

describe('staying signed in', () => {
  const letHoursPass = () =>
    pool.query(
      `update sessions set confirmed_at = confirmed_at - interval '9 hours'`,
    );

  test('a device that lost the reply to a refresh can ask again hours later', async () => {
    const session = await signUp();
    const lost = await anyone('refresh', session);
    expect(lost.refreshToken).not.toBe(session.refreshToken);
    await letHoursPass();
    const tabs = await Promise.all(
      [1, 2].map(() => anyone('refresh', session)),
    );
    expect(tabs.map(tab => tab.refreshToken)).toEqual([
      lost.refreshToken,
      lost.refreshToken,
    ]);
  });

  test('a replaced token stops working soon after its successor is used', async () => {
    const first = await signUp();
    const second = await anyone('refresh', first);
    await as(second)('getMe', {});
    expect(await statusOf(anyone('refresh', first))).toBe(200);
    await letHoursPass();
    expect(await statusOf(anyone('refresh', first))).toBe(401);
    expect(await statusOf(anyone('refresh', second))).toBe(200);
  });

  test('a device stays signed in when the database is restored to before its last refreshes', async () => {
    const first = await signUp();
    const renew = (session: Session) => as(session)('refresh', session);
    const newest = await renew(await renew(first));
    await pool.query(
      'update sessions set generation = 0 where account_id = $1',
      [first.user.id],
    );
    expect((await renew(await renew(newest))).user).toEqual(first.user);
    expect((await refusalOf(renew(first))).status).toBe(401);
  });

  test('a sign-in ends when its time is up', async () => {
    const session = await signUp();
    await pool.query(
      `update sessions set expires_at = expires_at - interval '91 days' where account_id = $1`,
      [session.user.id],
    );
    expect(await statusOf(anyone('refresh', session))).toBe(401);
  });

  test('neither token stands in for the other, and signing out ends both', async () => {
    const session = await signUp();
    expect(
      await statusOf(apiClient(server.url, session.refreshToken)('getMe', {})),
    ).toBe(401);
    expect(
      await statusOf(anyone('refresh', { refreshToken: session.accessToken })),
    ).toBe(401);
    await anyone('signOut', session);
    expect(await statusOf(as(session)('getMe', {}))).toBe(401);
    expect(await statusOf(anyone('refresh', session))).toBe(401);
  });

  test("the website's cookie serves for files, refresh and sign-out, and nothing else", async () => {
    const org = await createOrganisation(server);
    const { id } = await org.upload(await org.draft());
    const cookies = (
      await send(server, 'signIn', org.admin)
    ).headers.getSetCookie();
    expect(cookies[0]).toMatch(/HttpOnly; SameSite=Strict$/);
    const headers = {
      cookie: cookies.map(cookie => cookie.split(';')[0]).join('; '),
    };

    const statuses = [];
    for (const route of [
      'getPhoto',
      'deletePhoto',
      'getPhotoThumb',
      'refresh',
      'signOut',
      'getPhotoThumb',
    ] as const)
      statuses.push((await send(server, route, { id }, headers)).status);
    expect(statuses).toEqual([401, 401, 200, 200, 204, 401]);
  });

  test('what a browser keeps after signing out offline can end the sign-in, and do nothing else', async () => {
    const org = await createOrganisation(server);
    const { id } = await org.upload(await org.draft());
    const signedIn = await send(server, 'signIn', org.admin);
    const [head, tail] = signedIn.headers.getSetCookie();
    expect(tail).not.toContain('HttpOnly');
    const cookie = head!.split(';')[0]!;

    const statuses = [];
    for (const route of ['getPhotoThumb', 'refresh', 'signOut'] as const)
      statuses.push((await send(server, route, { id }, { cookie })).status);
    expect(statuses).toEqual([401, 401, 204]);
    expect(await statusOf(anyone('refresh', await signedIn.json()))).toBe(401);
  });
});

describe('rate limits', () => {
  const from = (address: number) => ({
    'x-forwarded-for': `192.0.2.${address}`,
  });
  const burst = async (
    times: number,
    attempt: (turn: number) => Promise<Response>,
  ) =>
    (
      await Promise.all(
        Array.from({ length: times }, (_, turn) => attempt(turn)),
      )
    ).map(({ status }) => status);

  test('an account takes ten wrong passwords from anywhere, and a reset lets its owner back in', async () => {
    const { email } = (await signUp()).user;
    const statuses = await burst(12, turn =>
      send(server, 'signIn', { email, password: 'wrong' }, from(turn)),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(401), 429, 429]);
    const locked = await send(server, 'signIn', { email, password });
    expect(Number(locked.headers.get('retry-after'))).toBeGreaterThan(0);

    await anyone('confirmReset', {
      code: (await mailed('requestReset', email)).code,
      password,
    });
    expect(await statusOf(anyone('signIn', { email, password }))).toBe(200);
  });

  test('thirty operators behind one address all sign in at the start of a shift', async () => {
    const { id } = (await signUp()).user;
    await pool.query(
      `insert into accounts (email, display_name, password_hash)
       select n || '@shift.test', 'Operator', password_hash from accounts, generate_series(0, 29) n where id = $1`,
      [id],
    );
    expect(
      await burst(30, turn =>
        send(
          server,
          'signIn',
          { email: `${turn}@shift.test`, password },
          from(100),
        ),
      ),
    ).toEqual(Array(30).fill(200));
  });

  test.each([
    ['signIn', 100, 401],
    ['signUp', 300, 202],
  ] as const)(
    '%s runs out for an address after %i attempts on any accounts',
    async (route, allowed, usual) => {
      const attempt = () =>
        send(server, route, { email: newEmail(), password }, from(102));
      await pool.query('delete from rate_limits');
      await attempt();
      await pool.query('update rate_limits set points = $1', [allowed - 1]);
      expect((await burst(2, attempt)).sort()).toEqual([usual, 429]);
    },
  );

  test('a right password uses up no attempt', async () => {
    const { email } = (await signUp()).user;
    await pool.query('delete from rate_limits');
    await anyone('signIn', { email, password });
    const { rows } = await pool.query('select points from rate_limits');
    expect(rows).toEqual([{ points: 0 }, { points: 0 }]);
  });

  test('an account takes ten wrong invite codes from anywhere', async () => {
    const bearer = bearerOf(await signUp());
    const statuses = await burst(11, turn =>
      send(
        server,
        'enterOrganisation',
        { inviteCode: 'guess' },
        { ...bearer, ...from(turn) },
      ),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(422), 429]);
  });

  test('mails to one person, and guesses at codes, run out', async () => {
    const email = newEmail();
    const mails = await burst(6, turn =>
      send(server, 'requestReset', { email }, from(turn)),
    );
    const guesses = await burst(51, () =>
      send(server, 'describeCode', { code: 'guess' }, from(101)),
    );
    expect(
      [...mails, ...guesses].filter(status => status === 429),
    ).toHaveLength(2);

    const guess = {
      code: 'guess',
      inviteCode: 'guess',
      password,
      displayName: 'Guesser',
    };
    const headers = { ...bearerOf(await signUp()), ...from(101) };
    for (const route of [
      'confirmSignUp',
      'confirmReset',
      'enterOrganisation',
    ] as const)
      expect((await send(server, route, guess, headers)).status, route).toBe(
        429,
      );
  });
});

test('neither the database nor the log holds a password, token or code', async () => {
  const session = await signUp();
  const { code } = await mailed('requestReset', session.user.email);
  await fetch(`${server.url}/reset/confirm?code=${code}`);
  await as(session)('getMe', {});
  const { rows } = await pool.query(
    `select schema_to_xml('public', false, false, '')`,
  );
  const written = JSON.stringify([rows, server.log]);

  expect(written).toContain(session.user.email);
  expect(written).toContain('/reset/confirm');
  for (const secret of [
    password,
    code,
    session.accessToken,
    session.refreshToken,
  ])
    expect(written).not.toContain(secret);
});
