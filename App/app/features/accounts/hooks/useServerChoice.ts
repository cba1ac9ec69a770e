import { serverChosen } from '@app/data';
import { useDevice } from '@app/device';
import { useStoreDispatch, useStoreSelector } from '@app/redux';

interface ServerChoice {
  serverUrl: string;
  /** The website has its own server; a phone is told which, and remembers it. */
  fixed: boolean;
  choose: (serverUrl: string) => void;
}

export function useServerChoice(): ServerChoice {
  const dispatch = useStoreDispatch();
  const fixed = useDevice().fixedServerUrl !== undefined;
  return {
    serverUrl: useStoreSelector(state => state.session.serverUrl),
    fixed,
    choose(serverUrl) {
      if (!fixed) dispatch(serverChosen(serverUrl));
    },
  };
}
