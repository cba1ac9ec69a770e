import { type ReactElement, useState } from 'react';

import { countOf, groupContainerNumber, type Shipment } from '@stowshot/data';

import {
  EmptyState,
  ErrorState,
  LoadingState,
} from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { SheetSearch } from '@app/components/Sheet';
import { useShipmentList } from '@app/data';
import { StatusBadge } from '@app/features/shipments/components/StatusBadge';

/** The most recent; the search box reaches the rest. */
const SHIPMENTS_SHOWN = 20;

function describeShipment({ containerNo, photoCount }: Shipment): string {
  const photos = countOf(photoCount, 'photo');
  return containerNo
    ? `${groupContainerNumber(containerNo)} · ${photos}`
    : photos;
}

export function ShipmentChoice({
  onChoose,
}: {
  onChoose: (shipment: Shipment) => void;
}): ReactElement {
  const [q, setQ] = useState('');
  const { items, loading, problem, refresh } = useShipmentList({ q });

  function results(): ReactElement {
    if (items.length > 0)
      return (
        <Group
          footer={
            items.length > SHIPMENTS_SHOWN
              ? 'Search to find an older shipment.'
              : undefined
          }
        >
          {items.slice(0, SHIPMENTS_SHOWN).map(shipment => (
            <Row
              key={shipment.id}
              label={shipment.reference}
              detail={describeShipment(shipment)}
              badge={<StatusBadge shipment={shipment} />}
              onPress={() => onChoose(shipment)}
            />
          ))}
        </Group>
      );
    if (loading) return <LoadingState label="Searching" />;
    if (problem)
      return (
        <ErrorState message={problem.detail} onRetry={() => void refresh()} />
      );
    return (
      <EmptyState
        icon="magnify"
        title="No shipment found"
        message={
          q
            ? 'Try part of the reference or of a number.'
            : 'Create one in the Shipments tab first.'
        }
      />
    );
  }

  return (
    <SheetSearch
      label="Search shipments"
      placeholder="Reference or number"
      value={q}
      onChange={setQ}
    >
      {results()}
    </SheetSearch>
  );
}
