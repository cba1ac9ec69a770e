import { useEffect, useState } from 'react';
import type {
  NavigationContainerRef,
  NavigationState,
} from '@react-navigation/native';
import { useStore } from 'react-redux';

import type { Drafts } from '@app/components/Editor';
import { type RootState, useStoreSelector } from '@app/redux';

import { selectPerson } from './selectPerson';

interface Work {
  drafts: Drafts;
  /** The screens that were open when the sign-in ended. */
  interrupted?: NavigationState;
}

function createShelf(): (person: string | undefined) => Work | undefined {
  const shelf: Record<string, Work> = {};
  return person =>
    person ? (shelf[person] ??= { drafts: new Map() }) : undefined;
}

/**
 * Takes someone whose sign-in or turn ended in a form back to it when they return. Each person has their own drafts,
 * because a browser's Back button can lead the next one to the very same screens.
 */
export function useInterruptedWork(
  container: NavigationContainerRef<ReactNavigation.RootParamList>,
): {
  drafts: Drafts | undefined;
  /** Tells whether it has put the screens back. */
  onStateChange: () => boolean;
} {
  const store = useStore<RootState>();
  const [workOf] = useState(createShelf);
  const person = useStoreSelector(selectPerson);

  // The store tells of the ending at once, before React closes the screens.
  useEffect(() => {
    const stop = store.subscribe(() => {
      const state = store.getState();
      const work = workOf(person);
      if (!work || selectPerson(state) === person) return;
      stop();
      if (state.session.ending === 'requested') work.drafts.clear();
      if (work.drafts.size > 0) work.interrupted ??= container.getRootState();
    });
    return stop;
  }, [store, container, workOf, person]);

  function onStateChange(): boolean {
    const work = workOf(selectPerson(store.getState()));
    const routes = container.getRootState()?.routes ?? [];
    if (!work || !routes.some(({ name }) => name === 'Tabs')) return false;
    const { drafts, interrupted } = work;
    work.interrupted = undefined;
    if (interrupted) {
      container.resetRoot(interrupted);
      return true;
    }
    for (const key of drafts.keys()) {
      if (!routes.some(route => route.key === key)) drafts.delete(key);
    }
    return false;
  }

  return { drafts: workOf(person)?.drafts, onStateChange };
}
