import { dayInZone } from '@stowshot/data';

import { useTimeZone } from '@app/data';

/** The present day in the organisation's calendar. */
export function useToday(): string {
  return dayInZone(new Date().toISOString(), useTimeZone());
}
