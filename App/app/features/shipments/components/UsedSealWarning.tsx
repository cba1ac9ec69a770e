import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { numberError, usedSealWarning } from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useLocalShipments, useServerList } from '@app/data';
import { useSettled } from '@app/hooks/useSettled';
import { space } from '@app/theme';

interface UsedSealWarningProps {
  sealNo: string;
  /** Absent while the shipment is being created. */
  shipmentId: string | undefined;
}

/** Goes under a seal field. The device's own shipments answer at once, and the server for older ones. */
export function UsedSealWarning({
  sealNo,
  shipmentId,
}: UsedSealWarningProps): ReactElement | null {
  const local = useLocalShipments();
  const seal = numberError('seal', sealNo) ? null : sealNo;
  const asked = useSettled(seal);
  const server = useServerList('listShipments', asked ? { seal: asked } : null);
  if (!seal) return null;

  const others = [
    ...local.values(),
    ...server.items.filter(({ id }) => !local.has(id)),
  ].filter(({ id }) => id !== shipmentId);
  const warning = usedSealWarning(seal, others);
  return warning === null ? null : (
    <Banner
      tone="waiting"
      icon="alert-outline"
      message={warning}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({ banner: { marginTop: space.sm } });
