import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n, type Shipment, type Step, submitRefusal } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { InlineMessage } from '@app/components/InlineMessage';
import { TapGuard } from '@app/components/TapGuard';
import { Text } from '@app/components/Text';
import { size, space, typography } from '@app/theme';

import { useMay } from '../../hooks/useMay';
import { useNextContainer } from '../../hooks/useNextContainer';

interface ShipmentActionsProps {
  shipment: Shipment;
  steps: Step[];
  next: Step | undefined;
  wide: boolean;
  /** Why Submit has just failed. */
  refusal: string | null;
  onSubmit: () => void;
  onReport: () => void;
}

/** Under the thumb, with the filled button always the thing to do now: Capture, then Submit, then Report. */
export function ShipmentActions({
  shipment,
  steps,
  next,
  wide,
  refusal,
  onSubmit,
  onReport,
}: ShipmentActionsProps): ReactElement {
  const navigation = useNavigation();
  const may = useMay(shipment);
  const nextContainer = useNextContainer(shipment);
  const target = next ?? steps.filter(step => !step.archived).at(-1);
  const isReady = !next && !submitRefusal(steps, shipment);
  const standing = isReady
    ? i18n.t('Ready to submit')
    : i18n.t('Nothing to submit yet');
  const style = wide ? styles.roomy : styles.half;

  return (
    <View style={[styles.bar, wide && styles.across]}>
      {may('submit') && (
        <View style={wide ? styles.fill : styles.centered}>
          {refusal ? (
            <InlineMessage tone="wrong" message={refusal} />
          ) : (
            <Text
              variant="callout"
              color="muted"
              numberOfLines={next ? 1 : undefined}
            >
              {next ? i18n.t('Next: {step}', { step: next.name }) : standing}
            </Text>
          )}
        </View>
      )}
      {shipment.status === 'submitted' && nextContainer && (
        <Button kind="plain" {...nextContainer} style={wide && styles.apart} />
      )}
      <View style={styles.buttons}>
        {may('addPhoto') && target && (
          <Button
            large
            kind={next ? 'primary' : 'secondary'}
            icon="camera"
            label={i18n.t({ id: 'Capture [take photos]', message: 'Capture' })}
            onPress={() =>
              navigation.navigate('Capture', {
                shipmentId: shipment.id,
                stepId: target.id,
              })
            }
            style={style}
          />
        )}
        {may('submit') ? (
          <Button
            large
            kind={isReady ? 'primary' : 'secondary'}
            icon="send-outline"
            label={i18n.t('Submit')}
            onPress={onSubmit}
            style={style}
          />
        ) : (
          <Button
            large
            icon="file-document-outline"
            label={i18n.t({ id: 'Report [noun]', message: 'Report' })}
            onPress={onReport}
            style={style}
          />
        )}
        {/* Submit appears where Photo Tagging had its Save, then Report where Submit was. */}
        <TapGuard offer={shipment.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  across: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  half: { flexGrow: 1, minWidth: '45%' },
  fill: { flex: 1 },
  centered: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: typography.callout.lineHeight,
  },
  apart: { marginRight: 'auto' },
  roomy: { minWidth: size.dialog / 2 },
});
