import { i18n, lookUp, MAIL_REASONS, type MailOutcome } from '@stowshot/data';

function whyWaiting(reason: string): string {
  if (reason === MAIL_REASONS.tooMany)
    return i18n.t(
      'Very many mails have just gone out. Stowshot will send this one later.',
    );
  return reason === MAIL_REASONS.unreachable
    ? i18n.t('The mail server cannot be reached. Stowshot keeps trying.')
    : i18n.t('The mail server answered “{reason}”. Stowshot keeps trying.', {
        reason,
      });
}

function whyFailed(reason: string): string {
  if (reason === MAIL_REASONS.ended)
    return i18n.t('The link ended before its mail could go out.');
  return reason === MAIL_REASONS.unreachable
    ? i18n.t('The mail server could not be reached.')
    : i18n.t('The mail server answered “{reason}”.', { reason });
}

const EXPLANATIONS = {
  waiting: whyWaiting,
  failed: whyFailed,
  sent: undefined,
};

/** Why a mail has not gone out, if that is known. */
export function explainMail({
  mailStatus,
  mailReason,
}: MailOutcome): string | undefined {
  if (!mailStatus || !mailReason) return undefined;
  return lookUp(EXPLANATIONS, mailStatus)?.(mailReason);
}
