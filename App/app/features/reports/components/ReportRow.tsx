import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n, type ReportRun } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { Button } from '@app/components/Button';
import { Row } from '@app/components/Row';
import { useOnline, usePersonName, useShipmentClock } from '@app/data';
import { makeStyles, space } from '@app/theme';

interface ReportRowProps {
  report: ReportRun;
  /** The list is of one shipment, so the row need not repeat its reference. */
  ofOneShipment: boolean | undefined;
  selected: boolean;
  onUpdate: (() => void) | undefined;
}

export function ReportRow({
  report,
  ofOneShipment,
  selected,
  onUpdate,
}: ReportRowProps): ReactElement {
  const { id, shipmentReference, templateName, generatedAt } = report;
  const styles = useStyles();
  const navigation = useNavigation();
  const online = useOnline();
  const formatTime = useShipmentClock(report.shipmentId).format;
  const nameOf = usePersonName();
  const cause = report.forCustomer
    ? i18n.t('Prepared on request')
    : i18n.t({
        id: 'Run on Submit [this report was made by itself]',
        message: 'Run on Submit',
      });
  const maker = report.automatic ? cause : nameOf(report.generatedBy);
  const lines = [
    !ofOneShipment && templateName,
    `${formatTime(generatedAt)} · ${maker}`,
    report.lostPhoto && i18n.t('Has a photo since deleted or moved'),
  ];

  // Update stands beside the row, since one button must not hold another.
  return (
    <View style={[styles.line, selected && styles.selected]}>
      <View style={styles.row}>
        <Row
          icon="file-document-outline"
          label={ofOneShipment ? templateName : shipmentReference}
          detail={lines.filter(Boolean).join('\n')}
          badge={
            report.outdated && (
              <Badge
                tone="waiting"
                icon="history"
                label={i18n.t('Out of date')}
              />
            )
          }
          selected={selected}
          onPress={() => navigation.navigate('ReportPreview', { reportId: id })}
        />
      </View>
      {onUpdate && (
        <Button
          kind="secondary"
          label={i18n.t('Update')}
          accessibilityLabel={i18n.t('Update {templateName} for {reference}', {
            templateName,
            reference: shipmentReference,
          })}
          disabled={!online}
          onPress={onUpdate}
          style={styles.update}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  line: { flexDirection: 'row', alignItems: 'center' },
  selected: { backgroundColor: colors.accentSoft },
  row: { flex: 1 },
  update: { marginRight: space.lg },
}));
