import type { ReactElement } from 'react';

import { dayInZone, type HistoryEntry, zoneLabel } from '@stowshot/data';

import { FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { MoreRow } from '@app/components/Row';
import { type ServerList, useOutage, useShipmentClock } from '@app/data';
import { dayHeading } from '@app/utils/days';

interface HistoryListProps {
  list: ServerList<HistoryEntry>;
  /** A HistoryRow, with its key. */
  renderRow: (entry: HistoryEntry) => ReactElement;
  empty: ReactElement;
}

function byDay(
  entries: readonly HistoryEntry[],
  timeZone: string,
): [day: string, HistoryEntry[]][] {
  const days: [string, HistoryEntry[]][] = [];
  for (const entry of entries) {
    const day = dayInZone(entry.at, timeZone);
    const last = days.at(-1);
    if (last?.[0] === day) last[1].push(entry);
    else days.push([day, [entry]]);
  }
  return days;
}

/** History entries under their days, newest first. */
export function HistoryList({
  list,
  renderRow,
  empty,
}: HistoryListProps): ReactElement {
  const { timeZone, today } = useShipmentClock(list.items[0]?.shipmentId);
  const outage = useOutage();
  const days = byDay(list.items, timeZone);
  if (days.length === 0)
    return (
      <FetchState
        {...list}
        loadingLabel="Loading history"
        outage={outage}
        duringOutage="History is kept on the server, and will show once that can be reached."
      >
        {empty}
      </FetchState>
    );

  const note = `Changes are listed by when they reached the server (${zoneLabel(timeZone)}). Entries cannot be edited or removed.`;
  return (
    <>
      {days.map(([day, entries], index) => (
        <Group
          key={day}
          label={dayHeading(day, today())}
          footer={index === days.length - 1 ? note : undefined}
        >
          {entries.map(renderRow)}
        </Group>
      ))}
      {list.hasMore && (
        <Group footer={list.problem?.detail}>
          <MoreRow label="Show older entries" list={list} />
        </Group>
      )}
    </>
  );
}
