import { useState } from 'react';

import { dayInZone, LIMITS, type Shipment } from '@stowshot/data';

import {
  type ServerList,
  useServerList,
  useShipmentList,
  useTimeZone,
} from '@app/data';

interface SubmittedDay {
  /** The latest days that have something to close, as YYYY-MM-DD. Older ones appear as these are closed. */
  days: string[];
  day: string | undefined;
  chooseDay: (day: string) => void;
  /** The server's answer, not the live store: nothing joins the list while it is being looked over. */
  list: ServerList<Shipment>;
}

export function useSubmittedDay(): SubmittedDay {
  const timeZone = useTimeZone();
  const [chosenDay, chooseDay] = useState<string>();
  const recent = useShipmentList({ status: 'submitted' });
  const daysOfEach = recent.items.flatMap(({ submittedAt }) =>
    submittedAt ? dayInZone(submittedAt, timeZone) : [],
  );
  const days = [...new Set(daysOfEach)].sort().reverse();
  const day = chosenDay ?? days[0];
  const ofDay = useServerList(
    'listShipments',
    day
      ? { status: 'submitted', submittedOn: day, limit: LIMITS.pageRows }
      : null,
  );
  return {
    days,
    day,
    chooseDay,
    list: day ? ofDay : { ...recent, items: [] },
  };
}
