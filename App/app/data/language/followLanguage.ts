import type { Store } from '@reduxjs/toolkit';

import type { Languages } from '@app/device';
import { speak } from '@app/language';
import type { RootState } from '@app/redux';

import { selectDeviceLanguage, selectOwnLanguage } from './selectors';

/** A link that hangs must not keep people from their work. They start in English, and the language follows. */
const LONGEST_WAIT_MS = 6000;

/** Speaks the person's language, or else the device's, until the signal fires. Resolves once the first screen can be drawn. */
export function followLanguage(
  store: Store<RootState>,
  device: Languages,
  signal: AbortSignal,
): Promise<void> {
  let lastAttempt: string | undefined;

  function follow(): Promise<void> | undefined {
    const state = store.getState();
    const language =
      selectOwnLanguage(state) ?? selectDeviceLanguage(state, device);
    // A new connection is the moment to try again for a language that is missing.
    const attempt = `${language} ${state.sync.reach}`;
    if (attempt === lastAttempt) return undefined;
    lastAttempt = attempt;
    return speak(language, device);
  }

  // Before any screen has subscribed, so that a colleague's first screen is already drawn in their language.
  const stopChanges = store.subscribe(() => void follow());
  const stopWatching = device.watch?.(() => void follow());
  signal.addEventListener('abort', () => {
    stopChanges();
    stopWatching?.();
  });

  return new Promise(resolve => {
    const timer = setTimeout(resolve, LONGEST_WAIT_MS);
    void follow()?.then(() => {
      clearTimeout(timer);
      resolve();
    });
  });
}
