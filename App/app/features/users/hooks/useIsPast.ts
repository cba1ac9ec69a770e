import { isPastLastDay, type User } from '@stowshot/data';

import { useNow, useSiteClocks } from '@app/data';

/** Tells whether someone's last day is over at their home site. */
export function useIsPast(): (member: User) => boolean {
  const now = useNow(false);
  const clockAt = useSiteClocks();
  return member =>
    isPastLastDay(member, now(), clockAt(member.homeSiteId).timeZone);
}
