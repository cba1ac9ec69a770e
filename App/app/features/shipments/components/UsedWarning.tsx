import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import {
  numberError,
  shipmentFieldsSchema,
  usedReferenceWarning,
  usedSealWarning,
} from '@stowshot/data';

import { Banner } from '@app/components/Banner';
import { useLocalShipments, useServerList } from '@app/data';
import { useSettled } from '@app/hooks/useSettled';
import { space } from '@app/theme';

/** By the filter of `listShipments` that finds the value. */
const RULES = {
  reference: {
    isValid: (text: string) =>
      shipmentFieldsSchema.shape.reference.safeParse(text).success,
    warningOf: usedReferenceWarning,
  },
  seal: {
    isValid: (text: string) => !numberError('seal', text),
    warningOf: usedSealWarning,
  },
};

interface UsedWarningProps {
  of: keyof typeof RULES;
  text: string;
  /** Absent while the shipment is being created. */
  shipmentId: string | undefined;
}

/** Goes under a field whose value shipments rarely share. The device's own shipments answer first, and the server for older ones. */
export function UsedWarning({
  of,
  text,
  shipmentId,
}: UsedWarningProps): ReactElement | null {
  const { isValid, warningOf } = RULES[of];
  const local = useLocalShipments();
  const value = isValid(text) ? text : null;
  const asked = useSettled(value);
  const server = useServerList('listShipments', asked ? { [of]: asked } : null);
  // Waits for a pause in typing. Otherwise, while R12 is typed, a warning about R1 would come and go, and make the form
  // jump.
  if (!value || value !== asked) return null;

  const others = [
    ...local.values(),
    ...server.items.filter(({ id }) => !local.has(id)),
  ].filter(({ id }) => id !== shipmentId);
  const warning = warningOf(value, others);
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
