import type { ReactElement } from 'react';

import {
  isUpload,
  selectAllEntries,
  selectIsInLine,
  selectStuckIds,
  useOnline,
} from '@app/data';
import { useDevice } from '@app/device';
import { type RootState, useStoreSelector } from '@app/redux';

/** Whether anyone's photo waits here with no prospect of going straight out. */
function holdsPhotos(state: RootState, online: boolean): boolean {
  const sending =
    online &&
    !Object.values(state.sync.attempts).some(({ failures }) => failures > 0);
  const stuck = selectStuckIds(state);
  const isInLine = selectIsInLine(state);
  return selectAllEntries(state).some(
    entry =>
      isUpload(entry) &&
      (!sending || stuck.has(entry.id) || !isInLine(entry.owner)),
  );
}

/** In a browser that may erase what it stores, says so while photos are held up. */
export function HeldPhotosWarning(): ReactElement | null {
  const { EvictionWarning } = useDevice();
  const online = useOnline();
  const held = useStoreSelector(state => holdsPhotos(state, online));
  return held && EvictionWarning ? <EvictionWarning /> : null;
}
