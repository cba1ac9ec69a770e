import { useCallback } from 'react';

import {
  type Master,
  type Organisation,
  type Person,
  type ReportTemplate,
  shownName,
  type Step,
  type TagItem,
} from '@stowshot/data';

import { useStoreSelector } from '@app/redux';

import {
  selectAllMasters,
  selectAllSteps,
  selectDefaultMasterId,
  selectItems,
  selectMastersInUse,
  selectMastersOnOffer,
  selectMasterSteps,
  selectTemplates,
} from '../records/selectors';

/** False from signing in until the first sync ends. Until then an empty list means "not loaded". */
export function useRecordsLoaded(): boolean {
  return useStoreSelector(state => state.records.cursor !== null);
}

export function useOrganisation(): Organisation | null {
  return useStoreSelector(state => state.records.organisation);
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

/** Oldest first, archived ones included. */
export function useAllMasters(): Master[] {
  return useStoreSelector(selectAllMasters);
}

/** Those that are not archived, oldest first. */
export function useMastersInUse(): Master[] {
  return useStoreSelector(selectMastersInUse);
}

/** Those of them that have a step, and so can be chosen for a shipment. */
export function useMastersOnOffer(): Master[] {
  return useStoreSelector(selectMastersOnOffer);
}

/** What a new shipment follows unless another is chosen. */
export function useDefaultMasterId(): string | undefined {
  return useStoreSelector(selectDefaultMasterId);
}

/** A master's name, unless it is the only one in use: then it goes without saying. */
export function useMasterName(): (masterId: string) => string | undefined {
  const masters = useStoreSelector(state => state.records.masters);
  const inUse = useMastersInUse();
  return masterId =>
    inUse.some(({ id }) => id !== masterId)
      ? masters[masterId]?.name
      : undefined;
}

/** The present steps of the named master, or else of the default one, in order. */
export function useMasterSteps(masterId?: string): Step[] {
  return useStoreSelector(state => selectMasterSteps(state, masterId));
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
