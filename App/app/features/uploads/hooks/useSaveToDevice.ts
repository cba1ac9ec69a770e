import { useEffect, useRef, useState } from 'react';

import { i18n } from '@stowshot/data';

import { notify } from '@app/components/Notice';
import { saveToDevice, type Upload, useFormatTime } from '@app/data';
import { useScreenOn } from '@app/hooks/useScreenOn';
import { useStoreDispatch } from '@app/redux';
import { problemOf } from '@app/utils/problemOf';

import { describeSaved, type Outcome } from '../savedWording';

export interface Saving {
  action: { label: string; busy: boolean; onPress: () => void };
  /** From 0 to 1, while it is under way. */
  progress?: number;
  outcome?: Outcome;
}

/** "Save to device" for these photos. `SaveStatus` shows how it goes. */
export function useSaveToDevice(uploads: readonly Upload[]): Saving {
  const dispatch = useStoreDispatch();
  const formatTime = useFormatTime();
  const [state, setState] = useState<Omit<Saving, 'action'>>({});
  const busy = state.progress !== undefined;
  const isShown = useRef(false);
  useScreenOn(busy);

  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function save(): Promise<void> {
    if (busy) return;
    setState({ progress: 0 });
    const outcome = await dispatch(
      saveToDevice(uploads, progress => setState({ progress })),
    ).then(
      saved => describeSaved(saved, formatTime),
      (error: unknown): Outcome => ({
        tone: 'wrong',
        message: problemOf(error).detail,
      }),
    );
    setState({ outcome });
    if (outcome && !isShown.current) notify(outcome.message, outcome.tone);
  }

  return {
    ...state,
    action: {
      label: i18n.t('Save to device'),
      busy,
      onPress: () => void save(),
    },
  };
}
