import { randomUUID } from 'node:crypto';

import { afterAll, describe, expect, test } from 'vitest';

import { createSmtpMailer } from '@stowshot/server';

import { startMailbox } from '../../dev/mailbox/mailbox';
import { bearerOf } from '../support/http';
import { createOrganisation, refusalOf } from '../support/organisation';
import { startTestServer } from '../support/server';

/** Takes the mails in place of the installation's mail server, which has already answered the check. */
let relay;
const server = await startTestServer({}, ({ mailer }) => ({
  mailer: { ...mailer, send: mail => (relay ?? mailer).send(mail) },
}));
afterAll(server.stop);
const { mailbox, pool } = server;
const org = await createOrganisation(server);
const { admin, operator } = org;
const { id: shipmentId } = await org.draft();

const newAddress = () => `${randomUUID()}@customer.test`;
const mailLink = fields =>
  operator.call('createLink', { shipmentId, ...fields });
const listLinks = () => admin.call('listLinks', { shipmentId });

/** Lets waiting mails be tried again at once, as their `attempts` + 1st try, until the record shows this. */
const expectIn = (list, { id }, expected, attempts = 1) =>
  expect
    .poll(
      async () => {
        await pool.query(
          `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now(), attempts => $1)
           from graphile_worker.jobs where last_error is not null`,
          [attempts],
        );
        await pool.query(`select pg_notify('jobs:insert', '{"count":1}')`);
        return (await list()).items.find(item => item.id === id);
      },
      { timeout: 30_000 },
    )
    .toMatchObject(expected);

describe.each([
  ['a link', mailLink, listLinks, 'resendLink'],
  [
    'an invitation',
    ({ email }) => admin.call('inviteUser', { email, role: 'viewer' }),
    () => admin.call('listInvitations', {}),
    'resendInvitation',
  ],
])('%s', (_, create, list, resend) => {
  test.each(['RCPT', 'DATA'])(
    'that is refused with 550 at %s has failed, until its address is corrected',
    async at => {
      const [wrong, right] = [newAddress(), newAddress()];
      mailbox.refusals.set(wrong, {
        at,
        responseCode: 550,
        message: 'No such user',
      });
      const record = await create({ email: wrong });
      expect(record.mailStatus).toBe('waiting');
      await expectIn(list, record, {
        mailStatus: 'failed',
        mailReason: '550 No such user',
      });

      await admin.call(resend, { id: record.id, email: right });
      await mailbox.nextMailTo(right);
      await expectIn(list, record, {
        email: right,
        mailStatus: 'sent',
        mailReason: null,
      });
    },
  );

  test('that is put off with 451 waits, says why, and goes out later', async () => {
    const email = newAddress();
    mailbox.refusals.set(email, {
      at: 'RCPT',
      responseCode: 451,
      message: 'Greylisted',
    });
    const record = await create({ email });
    await expectIn(list, record, {
      mailStatus: 'waiting',
      mailReason: '451 Greylisted',
    });
    mailbox.refusals.delete(email);
    await expectIn(list, record, { mailStatus: 'sent', mailReason: null });
  });

  test('waits while the mail server is down, and has failed after the last try', async () => {
    const gone = await startMailbox();
    await gone.stop();
    relay = createSmtpMailer({ ...server.settings, SMTP_URL: gone.smtpUrl });
    const record = await create({ email: newAddress() });
    await expectIn(list, record, {
      mailStatus: 'waiting',
      mailReason: 'unreachable',
    });
    await expectIn(
      list,
      record,
      { mailStatus: 'failed', mailReason: 'unreachable' },
      24,
    );
    relay = undefined;
  });
});

test('a mailed link carries its message as text, and replies go to its sender', async () => {
  const email = newAddress();
  const link = await mailLink({
    email,
    message: ' Dear Ann,\r\n<a href="x">see</a> the dent ',
  });
  const mail = await mailbox.nextMailTo(email);
  expect(mail.replyTo).toContain(operator.email);
  expect(mail.text).toContain('> Dear Ann,\n> <a href="x">see</a> the dent');
  expect(mail.html).toContain('Dear Ann,<br>&lt;a href=&quot;x&quot;&gt;see');

  await expectIn(listLinks, link, { mailStatus: 'sent' });
  const readdressing = operator.call('resendLink', {
    id: link.id,
    email: newAddress(),
  });
  expect((await refusalOf(readdressing)).fields.email).toContain(
    `may have reached ${email}`,
  );
});

test('a link keeps its address while a slow mail server is taking its mail', async () => {
  let accept;
  relay = { send: () => new Promise(resolve => (accept = resolve)) };
  const link = await mailLink({ email: newAddress() });
  await expect.poll(() => accept, { timeout: 30_000 }).toBeDefined();
  relay = undefined;
  const refusal = await refusalOf(
    operator.call('resendLink', { id: link.id, email: newAddress() }),
  ).finally(accept);
  expect(refusal.fields.email).toContain('being sent');
  await expectIn(listLinks, link, { email: link.email, mailStatus: 'sent' });
});

test('a link that is revoked while its mail waits stops waiting', async () => {
  const email = newAddress();
  mailbox.refusals.set(email, {
    at: 'RCPT',
    responseCode: 452,
    message: 'Full',
  });
  const link = await mailLink({ email });
  await expectIn(listLinks, link, { mailReason: '452 Full' });
  await operator.call('revokeLink', { id: link.id });
  await expectIn(listLinks, link, {
    mailStatus: 'failed',
    mailReason: 'ended',
  });
});

test("a member's look, signed in or by the pass that the phone adds, is not a view", async () => {
  const link = await mailLink({});
  const page = `/shared/${link.token}`;
  const look = headers => fetch(`${server.url}/api${page}`, { headers });
  const opened = await fetch(server.url + page + new URL(link.ownUrl).search, {
    redirect: 'manual',
  });
  expect(opened.headers.get('location')).toBe(page);
  const [cookie] = opened.headers.get('set-cookie').split(';');

  await look({ cookie });
  await look(bearerOf(org.viewer));
  await expectIn(listLinks, link, { viewCount: 0, lastViewedAt: null });
  await look({ cookie: `${cookie}x` });
  await look({ authorization: 'Bearer expired' });
  await look(bearerOf((await createOrganisation(server)).admin));
  await expectIn(listLinks, link, { viewCount: 3 });
});
