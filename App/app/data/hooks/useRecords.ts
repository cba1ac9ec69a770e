import { useCallback } from 'react';

import {
  formatInZone,
  type Organisation,
  type Person,
  type ReportTemplate,
  shownName,
  type Step,
  type TagItem,
} from '@stowshot/data';

import {
  selectAllSteps,
  selectItems,
  selectMasterSteps,
  selectTemplates,
} from '@app/features/records/selectors';
import { useStoreSelector } from '@app/redux';

/** False from signing in until the first sync ends. Until then an empty list means "not loaded". */
export function useRecordsLoaded(): boolean {
  return useStoreSelector(state => state.records.cursor !== null);
}

export function useOrganisation(): Organisation | null {
  return useStoreSelector(state => state.records.organisation);
}

export function useTimeZone(): string {
  return useStoreSelector(
    state => state.records.organisation?.timeZone ?? 'UTC',
  );
}

/** Formats an instant in the organisation's time zone. */
export function useFormatTime(): (instant: string, pattern?: string) => string {
  const timeZone = useTimeZone();
  return useCallback(
    (instant, pattern) => formatInZone(instant, timeZone, pattern),
    [timeZone],
  );
}

export function usePeople(): Record<string, Person> {
  return useStoreSelector(state => state.records.people);
}

/** The name under which someone's work appears; empty for the moment that a newcomer is still unknown here. */
export function usePersonName(): (userId: string) => string {
  const people = usePeople();
  return useCallback(
    userId => (people[userId] ? shownName(people[userId]) : ''),
    [people],
  );
}

/** The master's present steps, in order. */
export function useMasterSteps(): Step[] {
  return useStoreSelector(selectMasterSteps);
}

/** Every step, archived ones included. */
export function useAllSteps(): Step[] {
  return useStoreSelector(selectAllSteps);
}

/** Every tag item by id, archived ones included. */
export function useTagItems(): ReadonlyMap<string, TagItem> {
  return useStoreSelector(selectItems);
}

export function useTemplates(): ReportTemplate[] {
  return useStoreSelector(selectTemplates);
}
