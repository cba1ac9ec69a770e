import type { ReactElement } from 'react';

import { dayInZone, type HistoryEntry, i18n, zoneLabel } from '@stowshot/data';

import { FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { MoreRow } from '@app/components/Row';
import { type ServerList, useOutage, useShipmentClock } from '@app/data';
import { dayHeading } from '@app/utils/days';

interface HistoryListProps<Entry> {
  list: ServerList<Entry>;
  /** A HistoryRow, with its key. */
  renderRow: (entry: Entry) => ReactElement;
  empty: ReactElement;
}

function byDay<Entry extends HistoryEntry>(
  entries: readonly Entry[],
  timeZone: string,
): [day: string, Entry[]][] {
  const days: [string, Entry[]][] = [];
  for (const entry of entries) {
    const day = dayInZone(entry.at, timeZone);
    const last = days.at(-1);
    if (last?.[0] === day) last[1].push(entry);
    else days.push([day, [entry]]);
  }
  return days;
}

/** History entries under their days, newest first. */
export function HistoryList<Entry extends HistoryEntry>({
  list,
  renderRow,
  empty,
}: HistoryListProps<Entry>): ReactElement {
  const { timeZone, today } = useShipmentClock(list.items[0]?.shipmentId);
  const outage = useOutage();
  const days = byDay(list.items, timeZone);
  if (days.length === 0)
    return (
      <FetchState
        {...list}
        loadingLabel={i18n.t('Loading history')}
        outage={outage}
        duringOutage={i18n.t(
          'History is kept on the server, and will show once that can be reached.',
        )}
      >
        {empty}
      </FetchState>
    );

  const note = i18n.t(
    'Changes are listed by when they reached the server ({zone}). Entries cannot be edited or removed. Only an erasure takes their values.',
    { zone: zoneLabel(timeZone) },
  );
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
          <MoreRow label={i18n.t('Show older entries')} list={list} />
        </Group>
      )}
    </>
  );
}
