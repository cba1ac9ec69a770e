import { expect } from 'vitest';

import type { startTestServer } from './server';

const MAIL_JOBS = `graphile_worker.jobs where task_identifier in ('linkContacts', 'mailLink', 'mailException')`;

/** For mails that the server sends by itself, and whose absence matters too. */
export function mailQueueOf({
  pool,
  mailbox,
}: Awaited<ReturnType<typeof startTestServer>>) {
  /** Spares the jobs their wait, and says how many there are. */
  async function hurry() {
    const { rows } = await pool.query(`select id from ${MAIL_JOBS}`);
    await pool.query(
      'select graphile_worker.reschedule_jobs($1, run_at => now(), attempts => 0)',
      [rows.map(job => job.id)],
    );
    await pool.query(`select pg_notify('jobs:insert', '{"count":4}')`);
    return rows.length;
  }

  return {
    /** Like `expect.poll`, while the jobs run. */
    soon: read => expect.poll(() => hurry().then(read), { timeout: 30_000 }),
    /** As after a server was killed before it could mark the job as done. */
    runAgain: (name: string, payload: object) =>
      pool.query('select graphile_worker.add_job($1, $2)', [name, payload]),
    /** All that this address has been sent, once nothing more is to come. */
    async mailsTo(address: string) {
      await expect.poll(hurry, { timeout: 30_000 }).toBe(0);
      return mailbox.mails.filter(mail => mail.to.includes(address));
    },
    /** The mail server puts this address off for as long as the work takes. */
    async whilePutOff(address: string, work: () => Promise<unknown>) {
      const refusal = { responseCode: 451, message: 'Try later' };
      mailbox.refusals.set(address, { at: 'RCPT', ...refusal });
      await work();
      await expect
        .poll(
          async () => {
            const running = `select from ${MAIL_JOBS} and locked_at is not null`;
            return (await pool.query(running)).rowCount;
          },
          { timeout: 30_000 },
        )
        .toBe(0);
      mailbox.refusals.delete(address);
    },
  };
}
