import { createTransport } from 'nodemailer';

import { ProblemError } from '@stowshot/data';

import type { Settings } from '../settings';
import { fingerprint } from '../utils/fingerprint';

export interface Mail {
  to: string;
  replyTo?: { name: string; address: string } | undefined;
  /**
   * What its Message-ID is made from. A server that is killed just after sending sends again, and mail programs
   * that see the same id keep one copy.
   */
  identity?: unknown[] | undefined;
  headers: { 'Content-Language': string };
  subject: string;
  text: string;
  html: string;
  /** Pictures that the HTML shows as `cid:`, so that it loads nothing from outside. */
  attachments: { cid: string; filename: string; content: Buffer }[];
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /** Refuses unless the mail server answers. It can take long, so hold no transaction meanwhile. */
  check(): Promise<void>;
}

// The library waits for minutes by default, and a dead mail server would hold up every other job.
const CONNECT_LIMIT_MS = 10_000;
const SILENCE_LIMIT_MS = 20_000;

export function createSmtpMailer(
  settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM' | 'PUBLIC_URL'>,
): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: CONNECT_LIMIT_MS,
    greetingTimeout: SILENCE_LIMIT_MS,
    socketTimeout: SILENCE_LIMIT_MS,
  });
  const { hostname } = new URL(settings.PUBLIC_URL);
  return {
    async send({ to, identity, ...mail }) {
      await transport.sendMail({
        ...mail,
        messageId: identity && `<${fingerprint([to, identity])}@${hostname}>`,
        from: settings.MAIL_FROM,
        to: { name: '', address: to },
      });
    },

    async check() {
      await transport.verify().catch((cause: unknown) => {
        throw Object.assign(new ProblemError('mail_unavailable'), { cause });
      });
    },
  };
}
