import type { ReactElement } from 'react';

import {
  dayInZone,
  type HistoryEntry,
  isRetryable,
  zoneLabel,
} from '@stowshot/data';

import { ErrorState, LoadingState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { MoreRow } from '@app/components/Row';
import { type ServerList, useOnline, useTimeZone, useToday } from '@app/data';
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

function NoEntries({
  list: { loading, problem, refresh },
  empty,
}: Omit<HistoryListProps, 'renderRow'>): ReactElement {
  const online = useOnline();
  if (loading) return <LoadingState label="Loading history" />;
  if (!online)
    return (
      <ErrorState
        offline
        message="History is kept on the server. Connect to see it."
      />
    );
  if (problem && isRetryable(problem))
    return (
      <ErrorState message={problem.detail} onRetry={() => void refresh()} />
    );
  return empty;
}

/** History entries under their days, newest first. */
export function HistoryList({
  list,
  renderRow,
  empty,
}: HistoryListProps): ReactElement {
  const timeZone = useTimeZone();
  const today = useToday();
  const days = byDay(list.items, timeZone);
  if (days.length === 0) return <NoEntries list={list} empty={empty} />;

  const note = `Times are when the server received each change (${zoneLabel(timeZone)}). Entries cannot be edited or removed.`;
  return (
    <>
      {days.map(([day, entries], index) => (
        <Group
          key={day}
          label={dayHeading(day, today)}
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
