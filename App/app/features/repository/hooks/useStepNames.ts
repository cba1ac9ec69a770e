import { useMemo } from 'react';

import { i18n } from '@stowshot/data';

import {
  type ListedPhoto,
  type LocalShipment,
  useAllSteps,
  useLocalShipments,
  useSnapshots,
} from '@app/data';

const snapshotIdOf = (
  photo: ListedPhoto,
  shipments: ReadonlyMap<string, LocalShipment>,
): string | undefined =>
  (shipments.get(photo.shipmentId) ?? photo).stepSnapshotId ?? undefined;

/** Names the step of any of these photos as its shipment was submitted with it. A name that is on its way is blank. */
export function useStepNames(
  photos: readonly ListedPhoto[],
): (photo: ListedPhoto) => string {
  const shipments = useLocalShipments();
  const todays = useAllSteps();
  const ids = useMemo(
    () => [
      ...new Set(photos.flatMap(photo => snapshotIdOf(photo, shipments) ?? [])),
    ],
    [photos, shipments],
  );
  const { snapshots, loading } = useSnapshots(ids);

  return photo => {
    const snapshotId = snapshotIdOf(photo, shipments);
    const submitted = snapshotId ? snapshots[snapshotId]?.steps : [];
    if (!submitted && loading) return '';
    const steps = [...(submitted ?? []), ...todays];
    return steps.find(({ id }) => id === photo.stepId)?.name ?? i18n.t('Photo');
  };
}
