import { useEffect } from 'react';

import type { PhotoLocation } from '@stowshot/data';

import { useOrganisation } from '@app/data';
import { useDevice } from '@app/device';

const STALE_AFTER_MS = 60_000;

/** Outlives the camera, which closes between photos, since a new position takes seconds to find. */
let fix: { location: PhotoLocation; wall: number; steady: number } | undefined;

/**
 * Follows the device while `wanted`, if the organisation records locations. The function that it returns answers at
 * once, so the shutter never waits: with a recent position, or with none.
 */
export function useLocation(wanted: boolean): () => PhotoLocation | undefined {
  const { locator, stopwatch } = useDevice();
  const isOn = !!useOrganisation()?.recordLocation && wanted;

  useEffect(() => {
    if (!isOn) return;
    return locator.watch(location => {
      fix = { location, wall: Date.now(), steady: stopwatch.read() };
    });
  }, [isOn, locator, stopwatch]);

  return () => {
    if (!isOn || !fix) return undefined;
    const { location, wall, steady } = fix;
    // The wall clock may have been set back, and a browser's stopwatch misses sleep.
    const age = Math.max(Date.now() - wall, stopwatch.read() - steady);
    return age < STALE_AFTER_MS ? location : undefined;
  };
}
