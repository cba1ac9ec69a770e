import { type ReactElement, useState } from 'react';

import { i18n, type Shipment, transportUnitOf } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { SheetSearch } from '@app/components/Sheet';
import { useOutage, useShipmentList } from '@app/data';
import { StatusBadge } from '@app/features/shipments/components/StatusBadge';

/** The most recent; the search box reaches the rest. */
const SHIPMENTS_SHOWN = 20;

function describeShipment(shipment: Shipment): string {
  return [
    transportUnitOf(shipment),
    i18n.t('{count, plural, one {# photo} other {# photos}}', {
      count: shipment.photoCount,
    }),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ShipmentChoice({
  onChoose,
}: {
  onChoose: (shipment: Shipment) => void;
}): ReactElement {
  const [q, setQ] = useState('');
  const outage = useOutage();
  const { items, ...search } = useShipmentList({ q });

  function results(): ReactElement {
    if (items.length > 0)
      return (
        <Group
          footer={
            items.length > SHIPMENTS_SHOWN
              ? i18n.t('Search to find an older shipment.')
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
    return (
      <FetchState
        {...search}
        loadingLabel={i18n.t('Searching')}
        outage={outage}
        duringOutage={i18n.t(
          'Only the shipments on this device were searched.',
        )}
      >
        <EmptyState
          icon="magnify"
          title={i18n.t('No shipment found')}
          message={
            q
              ? i18n.t('Try part of the reference or of a number.')
              : i18n.t('Create one in the Shipments tab first.')
          }
        />
      </FetchState>
    );
  }

  return (
    <SheetSearch
      label={i18n.t('Search shipments')}
      placeholder={i18n.t('Reference or number')}
      value={q}
      onChange={setQ}
    >
      {results()}
    </SheetSearch>
  );
}
