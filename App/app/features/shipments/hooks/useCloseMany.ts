import { useState } from 'react';

import { i18n } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { type LocalShipment, useBackend } from '@app/data';

import { closingQuestion } from '../closingQuestion';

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
    const count = ids.length;
    const question = closingQuestion(
      i18n.t('Close {count, plural, one {# shipment} other {# shipments}}?', {
        count,
      }),
    );
    if (count < shipments.length)
      question.message += `\n\n${i18n.t('The other ticked shipments stay as they are: they are drafts, are closed already, or have work waiting on this device.')}`;
    if (!(await confirm(question))) return;
    setClosing(true);
    try {
      await backend.call('closeShipments', { ids });
      notify(
        i18n.t('{count, plural, one {# shipment} other {# shipments}} closed', {
          count,
        }),
      );
      onClosed();
    } catch (error) {
      notifyOfError(error);
    }
    setClosing(false);
  }
  return { count: ids.length, closing, close };
}
