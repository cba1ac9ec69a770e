import { useState } from 'react';

import { countOf } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { type LocalShipment, useBackend } from '@app/data';

import { CLOSING_QUESTION } from '../closingQuestion';

const ONLY_SOME =
  'The other ticked shipments stay as they are: they are drafts, are closed already, or have work waiting on this device.';

interface CloseMany {
  /** How many of them can be closed. */
  count: number;
  closing: boolean;
  close: () => Promise<void>;
}

/** Closes those of these shipments that are submitted, after asking. */
export function useCloseMany(
  shipments: readonly LocalShipment[],
  onClosed: () => void,
): CloseMany {
  const backend = useBackend();
  const confirm = useConfirm();
  const [closing, setClosing] = useState(false);
  // Closing one with waiting work would shut out this device's own photos.
  const ids = shipments
    .filter(({ status, waiting }) => status === 'submitted' && !waiting)
    .map(({ id }) => id);

  async function close(): Promise<void> {
    const counted = countOf(ids.length, 'shipment');
    const sure = await confirm({
      ...CLOSING_QUESTION,
      title: `Close ${counted}?`,
      ...(ids.length < shipments.length && {
        message: `${CLOSING_QUESTION.message}\n\n${ONLY_SOME}`,
      }),
    });
    if (!sure) return;
    setClosing(true);
    try {
      await backend.call('closeShipments', { ids });
      notify(`${counted} closed`);
      onClosed();
    } catch (error) {
      notifyOfError(error);
    }
    setClosing(false);
  }
  return { count: ids.length, closing, close };
}
