import { type ComponentProps, useRef, useState } from 'react';

import { type Stop, warningOf } from '@stowshot/data';

import type { StopWarning } from '@app/components/StopWarning';

interface Stopping {
  /** Whether a mistake must be answered first. If so the warning shows, and Record anyway calls `tryAgain`. */
  stops: (tryAgain: () => void) => boolean;
  warning: ComponentProps<typeof StopWarning> | null;
}

const keyOf = ({ mismatch }: Stop): string => JSON.stringify(mismatch);

/** Holds back a form's Save until the person has seen each of its mistakes. */
export function useStop(
  all: readonly Stop[],
  showFields: (tagItemIds: string[]) => void,
): Stopping {
  const accepted = useRef(new Set<string>());
  const [warning, setWarning] = useState<Stopping['warning']>(null);

  function stops(tryAgain: () => void): boolean {
    const unseen = all.filter(stop => !accepted.current.has(keyOf(stop)));
    if (unseen.length === 0) return false;
    setWarning({
      warnings: unseen.map(({ mismatch }) => warningOf(mismatch)),
      onCheckAgain() {
        setWarning(null);
        showFields(unseen.map(({ tagItemId }) => tagItemId));
      },
      onRecordAnyway() {
        setWarning(null);
        for (const stop of unseen) accepted.current.add(keyOf(stop));
        tryAgain();
      },
    });
    return true;
  }

  return { stops, warning };
}
