import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useMemo,
} from 'react';

import { hushNotices } from '@app/components/Notice';
import { actingAs, selectIsLocked, useIsShared, useUser } from '@app/data';
import { ActorContext, useStoreDispatch, useStoreSelector } from '@app/redux';

/**
 * On a shared device, ties the screens to the worker for whom they were opened. What they began, such as a shot or a
 * choice from the gallery, is finished in their name even if the device locks meanwhile, and its notice stays off the lock.
 */
export function WorkersTurn({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const dispatch = useStoreDispatch();
  const user = useUser();
  const worker = useIsShared() ? user : null;
  const isLocked = useStoreSelector(selectIsLocked);
  const theirs = useMemo(
    () => worker && dispatch(actingAs(worker)),
    [dispatch, worker],
  );
  useLayoutEffect(() => (isLocked ? hushNotices() : undefined), [isLocked]);

  return <ActorContext value={theirs}>{children}</ActorContext>;
}
