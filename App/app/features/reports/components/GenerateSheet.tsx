import { type ReactElement, useState } from 'react';
import { useNavigation } from '@react-navigation/native';

import {
  i18n,
  type ReportRun,
  type ReportTemplate,
  type Shipment,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { Sheet } from '@app/components/Sheet';
import { useLocalShipments } from '@app/data';

import { Generating } from './Generating';
import { ShipmentChoice } from './ShipmentChoice';

interface GenerateSheetProps {
  template: Pick<ReportTemplate, 'id' | 'name'>;
  shipment?: Shipment;
  /** The report to update, in place of a shipment. */
  outdated?: ReportRun;
  onClose: () => void;
}

/** Leads from a template to its open report: which shipment, whether to wait for its uploads, and the wait itself. */
export function GenerateSheet({
  template,
  shipment: given,
  outdated,
  onClose,
}: GenerateSheetProps): ReactElement {
  const navigation = useNavigation();
  const [shipment, setShipment] = useState(given);
  const [willWait, setWillWait] = useState(true);
  const shipmentId = outdated?.shipmentId ?? shipment?.id ?? '';
  const waiting = useLocalShipments().get(shipmentId)?.waiting;
  const job = outdated
    ? { order: { reportId: outdated.id }, detail: outdated.shipmentReference }
    : shipment && {
        order: { templateId: template.id, shipmentId },
        detail: `${shipment.reference} · ${i18n.t('{count, plural, one {# photo} other {# photos}}', { count: shipment.photoCount })}`,
      };

  function stage(): ReactElement {
    if (!job) return <ShipmentChoice onChoose={setShipment} />;
    if (!waiting || !willWait)
      return (
        <Generating
          {...job}
          onReady={({ id }) => {
            onClose();
            navigation.navigate('ReportPreview', { reportId: id });
          }}
        />
      );
    return (
      <EmptyState
        icon="cloud-upload-outline"
        tone="waiting"
        title={
          waiting.photos > 0
            ? i18n.t(
                '{count, plural, one {# photo} other {# photos}} not uploaded yet',
                { count: waiting.photos },
              )
            : i18n.t('Changes not uploaded yet')
        }
        message={
          waiting.needsAttention
            ? i18n.t(
                'A report shows only what has reached the server. Something in Uploads needs your attention first.',
              )
            : i18n.t(
                'A report shows only what has reached the server. It will start by itself once everything has.',
              )
        }
        action={{
          label: i18n.t('Generate anyway'),
          onPress: () => setWillWait(false),
        }}
      >
        <Button
          kind="plain"
          label={i18n.t('Show uploads')}
          onPress={() => {
            onClose();
            navigation.navigate('Uploads');
          }}
        />
      </EmptyState>
    );
  }

  return (
    <Sheet
      visible
      title={job ? template.name : i18n.t('Choose a shipment')}
      scroll={!!job}
      onClose={onClose}
    >
      {stage()}
    </Sheet>
  );
}
