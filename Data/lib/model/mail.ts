import * as z from 'zod';

import { openEnum } from '../open-enum';

/** What became of a link's or an invitation's mail. */
export const mailOutcomeSchema = z.object({
  /** `sent` means that the mail server took it. Null if there was no mail, or its fate was not noted. */
  mailStatus: openEnum(['waiting', 'sent', 'failed']).nullable().default(null),
  /** Why it waits or failed: the mail server's own reply, or one of `MAIL_REASONS`. */
  mailReason: z.string().nullable().default(null),
});
export type MailOutcome = z.infer<typeof mailOutcomeSchema>;

export const MAIL_REASONS = {
  /** The organisation has used up its allowance of automatic mails for the moment. */
  tooMany: 'too_many',
  /** The mail server gave no reply. */
  unreachable: 'unreachable',
  /** The link or invitation ended before its mail could go. */
  ended: 'ended',
} as const;
