import { useMemo } from 'react';

import type { Backend } from '@stowshot/data';

import { useStoreDispatch } from '@app/redux';

import { callBackend } from '../callBackend';

/** For what needs a connection. Replies reach the local store by themselves. Field work goes through the outbox instead. */
export function useBackend(): Backend {
  const dispatch = useStoreDispatch();
  return useMemo(
    () => ({
      call: (name, input, options) =>
        dispatch(callBackend(name, input, options)),
      locateFile: url =>
        dispatch((_dispatch, _getState, { backend }) =>
          backend().locateFile(url),
        ),
    }),
    [dispatch],
  );
}
