import { type ReactElement, useState } from 'react';

import {
  i18n,
  joinSentences,
  type Shipment,
  type Stakes,
} from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend } from '@app/data';
import { problemOf } from '@app/utils/problemOf';

import { EraseSheet } from '../components/EraseSheet';
import { RemovalSheet } from '../components/RemovalSheet';
import { describeDraftDeletion, describeStakes } from '../removalWording';
import { useServerActions } from './useServerActions';

type Removal = 'delete' | 'erase';

/** Delete and Erase, with their questions. Only the server knows what would go, so it is asked first. */
export function useRemoval(
  shipment: Shipment,
  onRemoved?: () => void,
): { ask: (removal: Removal) => void; sheet: ReactElement | null } {
  const { id, reference } = shipment;
  const backend = useBackend();
  const confirm = useConfirm();
  const { isReachable } = useServerActions(shipment);
  const [asking, setAsking] = useState<{ removal: Removal; stakes: Stakes }>();

  async function ask(removal: Removal): Promise<void> {
    if (!isReachable()) return;
    const stakes = await backend.call('getStakes', { id });
    // A Submit may still be waiting on this device.
    const isEvidence = stakes.wasSubmitted || shipment.status !== 'draft';
    if (removal === 'erase' || isEvidence) setAsking({ removal, stakes });
    else await deleteDraft();
  }

  async function deleteDraft(): Promise<void> {
    const isSure = await confirm({
      title: i18n.t('Delete {reference}?', { reference }),
      message: describeDraftDeletion(shipment.photoCount),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    });
    if (!isSure) return;
    try {
      await sendDeletion({ unlessSubmitted: true });
    } catch (error) {
      if (problemOf(error).code !== 'changed_meanwhile') throw error;
      // It was submitted while the question was open, so now it takes the typed reference.
      await ask('delete');
    }
  }

  async function sendDeletion(condition?: {
    unlessSubmitted: true;
  }): Promise<void> {
    await backend.call('deleteShipment', { id, ...condition });
    notify(i18n.t('Shipment deleted'));
    onRemoved?.();
  }

  function sheetOf(removal: Removal, stakes: Stakes): ReactElement {
    const common = { reference, onClose: () => setAsking(undefined) };
    if (removal === 'erase')
      return (
        <EraseSheet
          {...common}
          shipmentId={id}
          stakes={stakes}
          onErased={onRemoved}
        />
      );
    return (
      <RemovalSheet
        {...common}
        title={i18n.t('Delete {reference}?', { reference })}
        message={joinSentences([
          i18n.t('This shipment has been submitted as evidence.'),
          describeStakes(stakes),
          i18n.t('This cannot be undone.'),
        ])}
        action={{ icon: 'trash-can-outline', label: i18n.t('Delete') }}
        send={() => sendDeletion()}
      />
    );
  }

  return {
    ask: removal => void ask(removal).catch(notifyOfError),
    sheet: asking ? sheetOf(asking.removal, asking.stakes) : null,
  };
}
