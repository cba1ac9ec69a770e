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
  delete: {
    call: 'deleteShipment',
    done: () => i18n.t('Shipment deleted'),
    question: ({ reference, photoCount }: Shipment) => ({
      title: i18n.t('Delete {reference}?', { reference }),
      message:
        photoCount > 0
          ? i18n.t(
              'The shipment, its {count, plural, one {# photo} other {# photos}} and all tags and reports will be deleted for everyone. This cannot be undone.',
              { count: photoCount },
            )
          : i18n.t(
              'The shipment will be deleted for everyone. This cannot be undone.',
            ),
      confirmLabel: i18n.t('Delete'),
      destructive: true,
    }),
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
  /** Resolves to whether it was done. */
  run: (name: ActionName) => Promise<boolean>;
}

/** Close, reopen, hold and delete: what cannot wait in the outbox, and so needs a connection. */
export function useServerActions(shipment: Shipment): ServerActions {
  const backend = useBackend();
  const confirm = useConfirm();
  const outage = useOutage();
  const [running, setRunning] = useState<ActionName | null>(null);

  function isReachable(): boolean {
    if (outage) sayNothingChanged(outage);
    return !outage;
  }

  async function run(name: ActionName): Promise<boolean> {
    const { call, done, question } = ACTIONS[name];
    if (!isReachable()) return false;
    if (question && !(await confirm(question(shipment)))) return false;

    setRunning(name);
    try {
      await backend.call(call, { id: shipment.id });
      notify(done());
      return true;
    } catch (error) {
      notifyOfError(error);
      return false;
    } finally {
      setRunning(null);
    }
  }
  return { running, isReachable, run };
}
