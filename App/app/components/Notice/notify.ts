import { AccessibilityInfo } from 'react-native';

import { duration, type Tone } from '@app/theme';
import { problemOf } from '@app/utils/problemOf';

export interface PostedNotice {
  message: string;
  tone: Tone;
  milliseconds: number;
}

/** Null takes away the one that shows. */
type Show = (notice: PostedNotice | null) => void;

const watchers = new Set<Show>();
let isHushed = false;

/** Shows a passing message over the app, and has screen readers say it. */
export function notify(message: string, tone: Tone = 'done'): void {
  if (isHushed) return;
  const milliseconds = tone === 'wrong' ? duration.longNotice : duration.notice;
  watchers.forEach(show => show({ message, tone, milliseconds }));
  // This does nothing in a browser, where the notice host is a live region.
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifyOfError(error: unknown): void {
  notify(problemOf(error).detail, 'wrong');
}

/** Takes away the notice that shows, and drops any other until the returned function is called. */
export function hushNotices(): () => void {
  isHushed = true;
  watchers.forEach(show => show(null));
  return () => void (isHushed = false);
}

/** For the device's notice host: listens until the returned function is called. */
export function watchNotices(show: Show): () => void {
  watchers.add(show);
  return () => void watchers.delete(show);
}
