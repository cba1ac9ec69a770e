import { useState } from 'react';

import { countOf, type Shipment } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend, useOnline } from '@app/data';

const ACTIONS = {
  close: {
    call: 'closeShipment',
    done: 'Shipment closed',
    warn: () =>
      'Closing is final. Nobody will be able to reopen, change or delete this shipment, or add photos to it.',
  },
  reopen: {
    call: 'reopenShipment',
    done: 'Shipment reopened as a draft',
    warn: null,
  },
  delete: {
    call: 'deleteShipment',
    done: 'Shipment deleted',
    warn: ({ photoCount }: Shipment) =>
      `The shipment${photoCount > 0 ? `, its ${countOf(photoCount, 'photo')} and all tags and reports` : ''} will be deleted for everyone. This cannot be undone.`,
  },
} as const;

type ActionName = keyof typeof ACTIONS;

export interface ServerActions {
  running: ActionName | null;
  /** Resolves to whether it was done. */
  run: (name: ActionName) => Promise<boolean>;
}

/** Close, reopen and delete: what cannot wait in the outbox, and so needs a connection. */
export function useServerActions(shipment: Shipment): ServerActions {
  const backend = useBackend();
  const confirm = useConfirm();
  const online = useOnline();
  const [running, setRunning] = useState<ActionName | null>(null);

  async function run(name: ActionName): Promise<boolean> {
    const { call, done, warn } = ACTIONS[name];
    if (!online) {
      notify(`You need a connection to ${name} a shipment`, 'waiting');
      return false;
    }
    const verb = name === 'close' ? 'Close' : 'Delete';
    if (
      warn &&
      !(await confirm({
        title: `${verb} ${shipment.reference}?`,
        message: warn(shipment),
        confirmLabel: verb,
        destructive: true,
      }))
    )
      return false;

    setRunning(name);
    try {
      await backend.call(call, { id: shipment.id });
      notify(done);
      return true;
    } catch (error) {
      notifyOfError(error);
      return false;
    } finally {
      setRunning(null);
    }
  }
  return { running, run };
}
