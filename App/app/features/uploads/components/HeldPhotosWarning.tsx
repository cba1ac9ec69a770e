import type { ReactElement } from 'react';

import { useOnline } from '@app/data';
import { useDevice } from '@app/device';
import {
  sameOwner,
  selectAllEntries,
  selectOwner,
  selectStuckIds,
} from '@app/features/outbox/selectors';
import { type RootState, useStoreSelector } from '@app/redux';

/** Whether anyone's photo waits here with no prospect of going straight out. */
function holdsPhotos(state: RootState, online: boolean): boolean {
  const sending =
    online &&
    !Object.values(state.sync.attempts).some(({ failures }) => failures > 0);
  const stuck = selectStuckIds(state);
  const me = selectOwner(state);
  return selectAllEntries(state).some(
    ({ kind, id, owner }) =>
      kind === 'addPhoto' &&
      (!sending || stuck.has(id) || !sameOwner(owner, me)),
  );
}

/** In a browser that may erase what it stores, says so while photos are held up. */
export function HeldPhotosWarning(): ReactElement | null {
  const { EvictionWarning } = useDevice();
  const online = useOnline();
  const held = useStoreSelector(state => holdsPhotos(state, online));
  return held && EvictionWarning ? <EvictionWarning /> : null;
}
