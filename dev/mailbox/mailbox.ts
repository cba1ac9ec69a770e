import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const WAIT_LIMIT_MS = 30_000;

export interface Mail {
  /** The envelope's recipients, in lower case. */
  to: string[];
  from: string;
  replyTo: string;
  subject: string;
  text: string;
  html: string;
  /** The first link that holds `code=`, and that code. Empty if there is none. */
  link: string;
  code: string;
  receivedAt: Date;
}

interface Refusal {
  at: 'RCPT' | 'DATA';
  responseCode: number;
  message: string;
}

const NO_SUCH_USER: Refusal = {
  at: 'RCPT',
  responseCode: 550,
  message: 'No such user',
};

export interface Mailbox {
  smtpUrl: string;
  /** By address: the mails to refuse, and how. An address that ends in .invalid is always refused. */
  refusals: Map<string, Refusal>;
  /** Oldest first. */
  mails: readonly Mail[];
  /** The oldest mail to this address that no earlier call returned. Waits for it if need be. */
  nextMailTo(address: string): Promise<Mail>;
  stop(): Promise<void>;
}

async function readMail(stream: Readable, recipients: string[]): Promise<Mail> {
  const {
    from,
    replyTo,
    subject = '',
    text = '',
    html,
  } = await simpleParser(stream);
  const [link = '', code = ''] = /https?:\S*code=([\w-]+)\S*/.exec(text) ?? [];
  return {
    to: recipients.map(address => address.toLowerCase()),
    from: from?.text ?? '',
    replyTo: replyTo?.text ?? '',
    subject,
    text,
    html: html || '',
    link,
    code,
    receivedAt: new Date(),
  };
}

/** An SMTP server on loopback that keeps every mail in memory and delivers none. Port 0 takes a free one. */
export async function startMailbox(port = 0): Promise<Mailbox> {
  const mails: Mail[] = [];
  const handedOut = new Set<Mail>();
  const arrivals = new EventEmitter().setMaxListeners(0);
  const refusals = new Map<string, Refusal>();

  function refusalAt(at: Refusal['at'], address = ''): Error | undefined {
    const refusal = address.endsWith('.invalid')
      ? NO_SUCH_USER
      : refusals.get(address);
    return refusal?.at === at ? Object.assign(new Error(), refusal) : undefined;
  }

  const smtp = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, done) => done(refusalAt('RCPT', address)),
    onData(stream, { envelope }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      readMail(stream, recipients).then(mail => {
        const refusal = refusalAt('DATA', mail.to[0]);
        if (refusal) return done(refusal);
        mails.push(mail);
        arrivals.emit('mail');
        done();
      }, done);
    },
  });
  // A sender that hangs up in mid-mail must not end the process.
  smtp.on('error', () => undefined);
  const socket = smtp.listen(port, '127.0.0.1');
  await once(socket, 'listening');

  return {
    smtpUrl: `smtp://127.0.0.1:${(socket.address() as AddressInfo).port}`,
    mails,
    refusals,
    async nextMailTo(address) {
      const signal = AbortSignal.timeout(WAIT_LIMIT_MS);
      for (;;) {
        const mail = mails.find(
          each =>
            each.to.includes(address.toLowerCase()) && !handedOut.has(each),
        );
        if (mail) {
          handedOut.add(mail);
          return mail;
        }
        await once(arrivals, 'mail', { signal }).catch(() => {
          throw new Error(`No new mail reached ${address}`);
        });
      }
    },
    stop: () => new Promise(resolve => smtp.close(resolve)),
  };
}
