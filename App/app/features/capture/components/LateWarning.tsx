import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import type { LocalShipment } from '@app/data';
import { space } from '@app/theme';

/** Over the viewfinder once a shipment is submitted, or its Submit waits ahead of the next photo. */
export function LateWarning({
  shipment,
}: {
  shipment: LocalShipment;
}): ReactElement | null {
  if (shipment.status === 'draft') return null;
  return (
    <Banner
      tone="waiting"
      icon="clock-outline"
      title={
        shipment.waiting?.submit
          ? 'Submit is waiting to be sent'
          : 'Already submitted'
      }
      message="A photo added now is marked as late, and cannot be deleted or retaken."
      style={styles.warning}
    />
  );
}

const styles = StyleSheet.create({
  warning: {
    marginHorizontal: space.lg,
    marginTop: space.sm,
    pointerEvents: 'none',
  },
});
