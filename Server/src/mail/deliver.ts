import type { Job } from 'graphile-worker';
import type SMTPConnection from 'nodemailer/lib/smtp-connection';

import { MAIL_REASONS, type MailOutcome, toPlainLine } from '@stowshot/data';

import type { Mail, Mailer } from './mailer';

export const QUEUED: MailOutcome = { mailStatus: 'waiting', mailReason: null };

const LONGEST_REASON = 300;

/**
 * Whether the mail server has refused this very mail for good. A 5xx about our login or connection is not final, since
 * an administrator can mend it.
 */
function isFinal({
  code,
  responseCode = 0,
}: SMTPConnection.SMTPError): boolean {
  return responseCode >= 500 && (code === 'EENVELOPE' || code === 'EMESSAGE');
}

/** For a job: sends a mail and notes the outcome. It throws, so that the job runs again, only if that can help. */
export async function deliver(
  mailer: Mailer,
  mail: Mail,
  job: Job,
  note: (outcome: MailOutcome) => Promise<void>,
): Promise<void> {
  const error = await mailer.send(mail).then(
    () => undefined,
    (thrown: SMTPConnection.SMTPError) => thrown,
  );
  if (!error) return note({ mailStatus: 'sent', mailReason: null });

  // Not the error's message, which would show every member the mail server's address.
  const mailReason = error.response
    ? toPlainLine(error.response.slice(0, LONGEST_REASON))
    : MAIL_REASONS.unreachable;
  if (isFinal(error) || job.attempts >= job.max_attempts)
    return note({ mailStatus: 'failed', mailReason });
  await note({ mailStatus: 'waiting', mailReason });
  throw error;
}
