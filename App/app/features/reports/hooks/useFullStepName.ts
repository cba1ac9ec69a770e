import type { Step } from '@stowshot/data';

import { useMasterName } from '@app/data';

/** A step's name, after its master's where there are several. */
export function useFullStepName(): (step: Step) => string {
  const masterNameOf = useMasterName();
  return ({ masterId, name }) =>
    [masterNameOf(masterId), name].filter(Boolean).join(' · ');
}
