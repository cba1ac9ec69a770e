import { useRef, useState } from 'react';

import type { Step } from '@stowshot/data';

import { notifyOfError } from '@app/components/Notice';
import { moved } from '@app/components/ReorderList';
import { useBackend, useMasterSteps } from '@app/data';

interface StepOrder {
  steps: Step[];
  move: (from: number, to: number) => void;
}

/** A master's steps. A move shows at once, and is undone if the server refuses it. */
export function useStepOrder(masterId: string): StepOrder {
  const backend = useBackend();
  const stored = useMasterSteps(masterId);
  const [unconfirmed, setUnconfirmed] = useState<Step[] | null>(null);
  const lastRequest = useRef<Promise<unknown>>(Promise.resolve());
  const steps = unconfirmed ?? stored;

  function move(from: number, to: number): void {
    const order = moved(steps, from, to);
    const stepIds = order.map(step => step.id);
    setUnconfirmed(order);
    // One at a time, or a quick second move could overtake the first.
    lastRequest.current = lastRequest.current
      .then(() => backend.call('orderSteps', { stepIds }))
      .catch(notifyOfError)
      .finally(() => setUnconfirmed(shown => (shown === order ? null : shown)));
  }
  return { steps, move };
}
