import type { ReactElement } from 'react';

import { i18n, joinSentences, type Stakes } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { useBackend } from '@app/data';

import {
  describeFilesLeft,
  describeNeighbour,
  describeStakes,
} from '../removalWording';
import { RemovalSheet } from './RemovalSheet';

interface EraseSheetProps {
  shipmentId: string;
  reference: string;
  stakes: Stakes;
  /** Only its history is left. */
  isDeleted?: boolean;
  onErased?: () => void;
  onClose: () => void;
}

export function EraseSheet({
  shipmentId,
  reference,
  stakes,
  isDeleted,
  onErased,
  onClose,
}: EraseSheetProps): ReactElement {
  const backend = useBackend();

  async function erase(reason: string): Promise<void> {
    const erasure = await backend.call('eraseShipment', {
      id: shipmentId,
      reason,
    });
    const left = describeFilesLeft(erasure.files);
    notify(left?.message ?? i18n.t('Shipment erased'), left?.tone);
    onErased?.();
  }

  const own = joinSentences([
    !isDeleted && describeStakes(stakes),
    i18n.t(
      'Every value in its history will be erased, and devices will drop their copies. Its reference stays on record, with who erased it, when and why. This cannot be undone.',
    ),
  ]);
  return (
    <RemovalSheet
      title={i18n.t('Erase {reference}?', { reference })}
      message={[own, ...stakes.neighbours.map(describeNeighbour)].join('\n\n')}
      reference={reference}
      asksReason
      action={{ icon: 'eraser', label: i18n.t('Erase') }}
      send={erase}
      onClose={onClose}
    />
  );
}
