import { useEffect, useState } from 'react';

import type { CallInput, ImportOutcome, Problem } from '@stowshot/data';

import { useBackend, useOnline } from '@app/data';
import { useSettled } from '@app/hooks/useSettled';
import { problemOf } from '@app/utils/problemOf';

type Csv = CallInput<'importShipments'>['csv'];

/** Has neither an outcome nor a problem until the server has answered. */
export interface ListPreview {
  outcome?: ImportOutcome;
  problem?: Problem;
  retry: () => void;
}

/** What importing this very list would do. `useServerData` would put the whole file in the store. */
export function useListPreview(csv: Csv): ListPreview {
  const backend = useBackend();
  const online = useOnline();
  const asked = useSettled(csv);
  const [answer, setAnswer] = useState<Partial<ListPreview> & { to: Csv }>();
  const answered = answer?.to === asked;

  useEffect(() => {
    if (!asked || !online || answered) return;
    let wanted = true;
    void backend
      .call('importShipments', { csv: asked, dryRun: 'true' })
      .then(
        outcome => ({ outcome }),
        (error: unknown) => ({ problem: problemOf(error) }),
      )
      .then(result => wanted && setAnswer({ ...result, to: asked }));
    return () => {
      wanted = false;
    };
  }, [backend, online, asked, answered]);

  return {
    ...(answer?.to === csv && answer),
    retry: () => setAnswer(undefined),
  };
}
