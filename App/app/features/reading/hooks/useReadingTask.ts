import { useEffect, useRef, useState } from 'react';

import { problemOf } from '@app/utils/problemOf';

export interface TaskState {
  busy: boolean;
  /** Why the last run failed, in the user's words. */
  failure: string | null;
}

interface ReadingTask extends TaskState {
  run: <Result>(
    read: () => Promise<Result>,
    onResult: (result: Result) => void,
  ) => void;
}

const IDLE: TaskState = { busy: false, failure: null };

/**
 * Runs one reading at a time. A result is dropped if another run has begun, the screen has gone or
 * `photoId` has changed, so that a number never lands beside a photo that it was not read from.
 */
export function useReadingTask(photoId?: string): ReadingTask {
  const [state, setState] = useState(IDLE);
  const current = useRef<symbol>(null);

  useEffect(
    () => () => {
      current.current = null;
      setState(IDLE);
    },
    [photoId],
  );

  const run: ReadingTask['run'] = (read, onResult) => {
    const mine = Symbol();
    current.current = mine;
    setState({ busy: true, failure: null });
    read().then(
      result => {
        if (current.current !== mine) return;
        setState(IDLE);
        onResult(result);
      },
      (error: unknown) => {
        if (current.current === mine)
          setState({ busy: false, failure: problemOf(error).detail });
      },
    );
  };

  return { ...state, run };
}
