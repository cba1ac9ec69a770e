import { useState } from 'react';

import { i18n, type Shipment } from '@stowshot/data';

import { useConfirm } from '@app/components/Confirm';
import { notify, notifyOfError } from '@app/components/Notice';
import { useBackend, useOutage } from '@app/data';

import { closingQuestion } from '../closingQuestion';
import { sayNothingChanged } from '../sayNothingChanged';

const ACTIONS = {
  close: {
    call: 'closeShipment',
    done: () => i18n.t('Shipment closed'),
    question: ({ reference }: Shipment) =>
      closingQuestion(i18n.t('Close {reference}?', { reference })),
  },
  reopen: {
    call: 'reopenShipment',
    done: () => i18n.t('Shipment reopened as a draft'),
    question: null,
  },
  hold: {
    call: 'holdShipment',
    done: () => i18n.t('Shipment put on hold'),
    question: null,
  },
  liftHold: {
    call: 'liftHold',
    done: () => i18n.t('Hold lifted'),
    question: ({ reference }: Shipment) => ({
      title: i18n.t('Lift the hold on {reference}?', { reference }),
      message: i18n.t(
        'It and its photos can then be removed again. If its keeping time has ended, it will be erased within a day.',
      ),
      confirmLabel: i18n.t('Lift the hold'),
    }),
  },
} as const;

type ActionName = keyof typeof ACTIONS;

export interface ServerActions {
  running: ActionName | null;
  /** Whether the server can be reached. If not, it shows a notice that says so. */
  isReachable: () => boolean;
  run: (name: ActionName) => Promise<void>;
}

/** Close, reopen and hold: what cannot wait in the outbox, and so needs a connection. */
export function useServerActions(shipment: Shipment): ServerActions {
  const backend = useBackend();
  const confirm = useConfirm();
  const outage = useOutage();
  const [running, setRunning] = useState<ActionName | null>(null);

  function isReachable(): boolean {
    if (outage) sayNothingChanged(outage);
    return !outage;
  }

  async function run(name: ActionName): Promise<void> {
    const { call, done, question } = ACTIONS[name];
    if (!isReachable()) return;
    if (question && !(await confirm(question(shipment)))) return;

    setRunning(name);
    try {
      await backend.call(call, { id: shipment.id });
      notify(done());
    } catch (error) {
      notifyOfError(error);
    } finally {
      setRunning(null);
    }
  }
  return { running, isReachable, run };
}
