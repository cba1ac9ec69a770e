import { useEffect, useState } from 'react';
import {
  getPathFromState,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type { Store } from '@reduxjs/toolkit';
import { useStore } from 'react-redux';

import { resetBegun, selectIsLocked } from '@app/data';
import type { RootState } from '@app/redux';

import { linking, stateAt } from './linking';
import { selectPerson } from './selectPerson';
import { TABS } from './tabs';

type Container = NavigationContainerRef<ReactNavigation.RootParamList>;

interface WantedAddress {
  linking: typeof linking;
  onReady: () => void;
  /** With `resumed`, interrupted work has already put the screens back. */
  onStateChange: (resumed: boolean) => void;
}

const HOME = `/${TABS.Shipments.path}`;
/** A browser would read `//host` as another website. */
const WITHIN_THE_APP = /^\/\w/;

const isForMembers = (state?: { routes: { name: string }[] }): boolean =>
  state?.routes[0]?.name === 'Tabs';

function keepWantedAddress(
  container: Container,
  store: Store<RootState>,
): WantedAddress & { watchSession: () => () => void } {
  /** With `owner`, anyone else starts at home. */
  let wanted: { address: string; owner?: string } | undefined;
  /** The key of the screen that the app was opened on. */
  let openedOn: string | undefined;
  const person = (): string | undefined => selectPerson(store.getState());

  function want(address: string, owner?: string): void {
    wanted = address === HOME ? undefined : { address, owner };
  }

  /**
   * The address for members that a path leads to: the path itself, the `next` that it carries, or the one stored for
   * after a reset.
   */
  function goalOf(
    path: string,
    top: { name: string; params?: object },
  ): string | undefined {
    const { next = path }: { next?: unknown } = top.params ?? {};
    const goal =
      top.name === 'ResetConfirm'
        ? store.getState().session.addressAfterReset
        : next;
    return typeof goal === 'string' &&
      WITHIN_THE_APP.test(goal) &&
      isForMembers(stateAt(goal))
      ? goal
      : undefined;
  }

  function noteExpiry(owner: string): void {
    const screens = container.isReady() ? container.getRootState() : undefined;
    if (!screens || !isForMembers(screens)) return;
    // Whoever opened an address need not be the one whose sign-in the browser still held.
    const wasOpened = container.getCurrentRoute()?.key === openedOn;
    want(
      getPathFromState(screens, linking.config),
      wasOpened ? undefined : owner,
    );
  }

  return {
    linking: {
      ...linking,
      getStateFromPath(path) {
        const state = stateAt(path);
        const top = state?.routes.at(-1);
        if (!top || (person() && top.name !== 'SignIn')) return state;
        const goal = goalOf(path, top);
        // Another browser tab has signed in meanwhile.
        if (goal && person()) return stateAt(goal);
        if (goal) want(goal);
        return state;
      },
      getPathFromState(state, config) {
        const path = getPathFromState(state, config);
        if (!wanted || isForMembers(state)) return path;
        const next = `next=${encodeURIComponent(wanted.address)}`;
        return [path, next].join(path.includes('?') ? '&' : '?');
      },
    },

    watchSession() {
      let before = store.getState();
      // The store tells of an ending at once, before React closes the screens.
      return store.subscribe(() => {
        const last = before;
        before = store.getState();
        const { ending } = before.session;
        const hasLocked = selectIsLocked(before) && !selectIsLocked(last);
        if (ending === last.session.ending && !hasLocked) return;
        const owner = selectPerson(last);
        if (ending === 'requested') wanted = undefined;
        // A worker's place is theirs alone, however they came to it.
        if (hasLocked) openedOn = undefined;
        if ((ending === 'expired' || hasLocked) && owner) noteExpiry(owner);
      });
    },

    onReady() {
      openedOn = container.getCurrentRoute()?.key;
    },

    onStateChange(resumed) {
      if (!wanted) return;
      const { address, owner = person() } = wanted;
      if (container.getCurrentRoute()?.name === 'Reset')
        store.dispatch(resetBegun(address));
      if (!person() || !isForMembers(container.getRootState())) return;
      wanted = undefined;
      if (!resumed && owner === person()) container.resetRoot(stateAt(address));
    },
  };
}

/**
 * Has signing in or unlocking lead to the address that was opened, or that was on screen when the sign-in ended or the
 * device locked. Until then the address bar carries it as `next`, so that it outlasts a reload and each browser tab has its own.
 */
export function useWantedAddress(container: Container): WantedAddress {
  const store = useStore<RootState>();
  const [keeper] = useState(() => keepWantedAddress(container, store));
  useEffect(() => keeper.watchSession(), [keeper]);
  return keeper;
}
