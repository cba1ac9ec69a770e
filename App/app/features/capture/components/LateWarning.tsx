import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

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
          ? i18n.t('Submit is waiting to be sent')
          : i18n.t('Already submitted')
      }
      message={i18n.t(
        'A photo added now is marked as late, and cannot be deleted or retaken.',
      )}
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
