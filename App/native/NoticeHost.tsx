import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { NotifierRoot } from 'react-native-notifier';

import { Notice, watchNotices } from '@app/components/Notice';

/** Slides each notice in from the top, from where it can be swiped away. The app has one, and so has each modal. */
export function NoticeHost({ children }: PropsWithChildren): ReactElement {
  const notifier = useRef<NotifierRoot>(null);
  useEffect(
    () =>
      watchNotices(posted => {
        if (!posted) return notifier.current?.clearQueue(true);
        const { milliseconds, ...notice } = posted;
        notifier.current?.showNotification({
          Component: Notice,
          componentProps: notice,
          duration: milliseconds,
        });
      }),
    [],
  );
  return (
    <GestureHandlerRootView>
      {children}
      <NotifierRoot ref={notifier} omitGlobalMethodsHookup />
    </GestureHandlerRootView>
  );
}
