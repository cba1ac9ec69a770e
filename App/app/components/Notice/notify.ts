import { AccessibilityInfo } from 'react-native';

import { duration, type Tone } from '@app/theme';
import { problemOf } from '@app/utils/problemOf';

export interface PostedNotice {
  message: string;
  tone: Tone;
  milliseconds: number;
}

const watchers = new Set<(notice: PostedNotice) => void>();

/** Shows a passing message over the app, and has screen readers say it. */
export function notify(message: string, tone: Tone = 'done'): void {
  const milliseconds = tone === 'wrong' ? duration.longNotice : duration.notice;
  watchers.forEach(show => show({ message, tone, milliseconds }));
  // This does nothing in a browser, where the notice host is a live region.
  AccessibilityInfo.announceForAccessibility(message);
}

export function notifyOfError(error: unknown): void {
  notify(problemOf(error).detail, 'wrong');
}

/** For the device's notice host: listens until the returned function is called. */
export function watchNotices(show: (notice: PostedNotice) => void): () => void {
  watchers.add(show);
  return () => void watchers.delete(show);
}
