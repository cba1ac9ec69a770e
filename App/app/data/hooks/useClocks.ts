import { useCallback } from 'react';

import {
  dayInZone,
  formatInZone,
  type TimeStyle,
  zoneNote,
  zoneOf,
} from '@stowshot/data';

import { useStoreDispatch, useStoreSelector } from '@app/redux';

import { selectUser } from '../crew/selectors';
import { selectShipments } from '../local/shipments';

/** Undefined in a record that an earlier version of the app stored. */
type SiteId = string | null | undefined;

/** How the times of a shipment at one site are shown. */
export interface SiteClock {
  timeZone: string;
  /** The present day there. */
  today: () => string;
  /** Formats an instant, and names the zone if the reader's own clock read otherwise. */
  format: (instant: string, style?: TimeStyle) => string;
  /** Names the zone in the same way, after words that hold times in it. */
  named: (words: string, instant: string) => string;
}

function useZoneAt(): (siteId: SiteId) => string {
  const sites = useStoreSelector(state => state.records.sites);
  const timeZone = useStoreSelector(
    state => state.records.organisation?.timeZone ?? 'UTC',
  );
  return useCallback(
    siteId => zoneOf({ site: sites[siteId ?? ''], organisation: { timeZone } }),
    [sites, timeZone],
  );
}

function useHomeSiteId(): SiteId {
  return useStoreSelector(state => selectUser(state)?.homeSiteId);
}

/** The zone that the reader takes for granted: their home site's, or else the organisation's. */
export function useTimeZone(): string {
  return useZoneAt()(useHomeSiteId());
}

/** For a list, whose shipments may be at several sites. */
export function useSiteClocks(): (siteId: SiteId) => SiteClock {
  const dispatch = useStoreDispatch();
  const zoneAt = useZoneAt();
  const usualZone = useTimeZone();
  return useCallback(
    siteId => {
      const timeZone = zoneAt(siteId);
      const named: SiteClock['named'] = (words, instant) => {
        const note = zoneNote(instant, timeZone, usualZone);
        return note ? `${words} ${note}` : words;
      };
      return {
        timeZone,
        named,
        format: (instant, style) =>
          named(formatInZone(instant, timeZone, style), instant),
        today: () =>
          dispatch((_dispatch, _getState, { clock }) =>
            dayInZone(clock.now(), timeZone),
          ),
      };
    },
    [dispatch, zoneAt, usualZone],
  );
}

export function useSiteClock(siteId: SiteId): SiteClock {
  return useSiteClocks()(siteId);
}

/** The clock of a shipment's site. For a shipment that this device does not hold, the organisation's zone is used. */
export function useShipmentClock(shipmentId: string | undefined): SiteClock {
  return useSiteClock(
    useStoreSelector(
      state => selectShipments(state).get(shipmentId ?? '')?.siteId,
    ),
  );
}

/** The present day in the reader's usual zone. */
export function useToday(): string {
  return useSiteClock(useHomeSiteId()).today();
}

/** Formats a time that belongs to no shipment, in the reader's usual zone. */
export function useFormatTime(): SiteClock['format'] {
  return useSiteClock(useHomeSiteId()).format;
}
