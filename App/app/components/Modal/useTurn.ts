import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** Ample for a dismissal without animation. An unmounted modal has no `onDismiss` to wait for. */
const DISMISSAL_MS = 200;

type SetTurn = (hasTurn: boolean) => void;

/** One for each open modal, oldest first. */
const open: SetTurn[] = [];
let presented: SetTurn | undefined;
let dismissing = false;
let holds = 0;

function presentNewest(): void {
  const newest = open.at(-1);
  if (dismissing || holds > 0 || presented === newest) return;
  if (!presented) {
    presented = newest;
    presented?.(true);
    return;
  }
  presented(false);
  presented = undefined;
  dismissing = true;
  // The dismissal begins only with the next frame, which a heavy render can put off.
  requestAnimationFrame(() =>
    setTimeout(() => {
      dismissing = false;
      presentNewest();
    }, DISMISSAL_MS),
  );
}

/** For a screen of the system's own, which takes a modal's place on iOS. Modals wait until the result is called. */
export function holdModals(): () => void {
  holds++;
  return () => {
    holds--;
    presentNewest();
  };
}

/**
 * Whether this modal may be presented now. iOS refuses one while another is up or still leaving, and React Native
 * never asks again, which leaves an invisible layer over the app. So there the newest shows and the others wait.
 */
export function useTurn(): boolean {
  const [hasTurn, setTurn] = useState(Platform.OS !== 'ios');
  useLayoutEffect(() => {
    if (Platform.OS !== 'ios') return;
    open.push(setTurn);
    presentNewest();
    return () => {
      open.splice(open.indexOf(setTurn), 1);
      presentNewest();
    };
  }, []);
  return hasTurn;
}
