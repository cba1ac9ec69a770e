import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange: () => void): () => void {
  const watch = AppState.addEventListener('change', onChange);
  return () => watch.remove();
}

export function useAppInView(): boolean {
  return useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
}
