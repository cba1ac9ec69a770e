import type { ReactElement } from 'react';

import {
  countOf,
  describeFlags,
  isFlagged,
  type Shipment,
  transportUnitOf,
} from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { ChoiceRow } from '@app/components/Row';
import { useFormatTime } from '@app/data';

interface ShipmentTickProps {
  shipment: Shipment;
  ticked: boolean;
  /** This device has yet to send something for it. */
  waiting: boolean;
  onToggle: () => void;
}

export function ShipmentTick({
  shipment,
  ticked,
  waiting,
  onToggle,
}: ShipmentTickProps): ReactElement {
  const formatTime = useFormatTime();
  const { reference, photoCount, submittedAt } = shipment;
  const flagged = isFlagged(shipment);
  const facts = [
    transportUnitOf(shipment),
    countOf(photoCount, 'photo'),
    submittedAt && formatTime(submittedAt, 'HH:mm'),
  ];
  const lines = [
    facts.filter(Boolean).join(' · '),
    flagged && describeFlags(shipment),
    waiting && 'This device has yet to upload to it',
  ];
  return (
    <ChoiceRow
      multiple
      leading={
        <Icon
          name={flagged ? 'flag' : 'train-car-container'}
          color={flagged ? 'wrong' : 'muted'}
        />
      }
      label={reference}
      detail={lines.filter(Boolean).join('\n')}
      selected={ticked}
      disabled={waiting}
      onPress={onToggle}
    />
  );
}
