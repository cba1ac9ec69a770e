import type { ReactElement } from 'react';

import {
  describeCorrection,
  describeFlags,
  isFlagged,
  mismatchesOf,
  mismatchFlag,
  type Shipment,
  zoneNote,
} from '@stowshot/data';

import { Text } from '@app/components/Text';
import { usePersonName, useSiteClock, useTimeZone } from '@app/data';
import { FlagLine } from '@app/features/photos/components/FlagLine';

/** Counts a shipment's exceptions, and spells out its mismatches. Its steps show the others. */
export function ShipmentExceptions({
  shipment,
}: {
  shipment: Shipment;
}): ReactElement {
  const { timeZone } = useSiteClock(shipment.siteId);
  const usualZone = useTimeZone();
  const nameOf = usePersonName();
  const mismatches = mismatchesOf(shipment).map(mismatchFlag);
  return (
    <>
      {isFlagged(shipment) && <FlagLine text={describeFlags(shipment)} />}
      {mismatches.map(({ detail }, index) => (
        <Text key={index} selectable variant="callout">
          {detail}
        </Text>
      ))}
      {shipment.corrections.map((correction, index) => (
        <Text key={index} variant="caption" color="muted">
          {[
            describeCorrection(correction, nameOf(correction.by), timeZone),
            zoneNote(correction.at, timeZone, usualZone),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      ))}
    </>
  );
}
