import { useEffect } from 'react';

import type { MailOutcome } from '@stowshot/data';

import type { ServerList } from '@app/data';

const FIRST_TRY_MS = 1500;
const RETRY_MS = 15_000;

/** Fetches a list again while one of its mails waits, since the change feed does not tell of mails. */
export function useMailWatch({
  items,
  refresh,
}: ServerList<MailOutcome>): void {
  const waiting = items.filter(({ mailStatus }) => mailStatus === 'waiting');
  const watching = waiting.length > 0;
  const pause = waiting.every(mail => mail.mailReason)
    ? RETRY_MS
    : FIRST_TRY_MS;
  useEffect(() => {
    if (!watching) return;
    const timer = setInterval(() => void refresh(), pause);
    return () => clearInterval(timer);
  }, [watching, pause, refresh]);
}
