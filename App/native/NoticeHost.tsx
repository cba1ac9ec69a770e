import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Notifier, NotifierWrapper } from 'react-native-notifier';

import {
  Notice,
  type PostedNotice,
  watchNotices,
} from '@app/components/Notice';

function show({ milliseconds, ...notice }: PostedNotice): void {
  AccessibilityInfo.announceForAccessibility(notice.message);
  Notifier.showNotification({
    Component: Notice,
    componentProps: notice,
    duration: milliseconds,
  });
}

/** Slides each notice in from the top, from where it can be swiped away. */
export function NoticeHost({ children }: PropsWithChildren): ReactElement {
  useEffect(() => watchNotices(show), []);
  return (
    <GestureHandlerRootView>
      <NotifierWrapper>{children}</NotifierWrapper>
    </GestureHandlerRootView>
  );
}
