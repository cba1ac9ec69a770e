import { useState } from 'react';

import { countOf, type Shipment } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend, useOutage } from '@app/data';

import { CLOSING_QUESTION } from '../closingQuestion';

const ACTIONS = {
  close: {
    call: 'closeShipment',
    done: 'Shipment closed',
    question: ({ reference }: Shipment) => ({
      title: `Close ${reference}?`,
      ...CLOSING_QUESTION,
    }),
  },
  reopen: {
    call: 'reopenShipment',
    done: 'Shipment reopened as a draft',
    question: null,
  },
  delete: {
    call: 'deleteShipment',
    done: 'Shipment deleted',
    question: ({ reference, photoCount }: Shipment) => ({
      title: `Delete ${reference}?`,
      message: `The shipment${photoCount > 0 ? `, its ${countOf(photoCount, 'photo')} and all tags and reports` : ''} will be deleted for everyone. This cannot be undone.`,
      confirmLabel: 'Delete',
      destructive: true,
    }),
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
  const outage = useOutage();
  const [running, setRunning] = useState<ActionName | null>(null);

  async function run(name: ActionName): Promise<boolean> {
    const { call, done, question } = ACTIONS[name];
    if (outage) {
      notify(`${outage.title}. Nothing was changed.`, 'waiting');
      return false;
    }
    if (question && !(await confirm(question(shipment)))) return false;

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
