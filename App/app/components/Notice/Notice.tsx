import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, TONE_ICONS } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import {
  duration,
  makeStyles,
  radius,
  size,
  space,
  type Tone,
} from '@app/theme';
import { errorMessage } from '@app/utils/errorMessage';

/** Shows a passing message at the top of the app, and has screen readers say it. */
export function notify(message: string, tone: Tone = 'done'): void {
  AccessibilityInfo.announceForAccessibility(message);
  Notifier.showNotification({
    title: message,
    Component: Notice,
    componentProps: { tone },
    duration: tone === 'wrong' ? duration.longNotice : duration.notice,
  });
}

export function notifyOfError(error: unknown): void {
  notify(errorMessage(error), 'wrong');
}

export function NoticeHost(): ReactElement {
  return <NotifierRoot animationDuration={duration.slide} />;
}

function Notice({ title, tone }: { title?: string; tone: Tone }): ReactElement {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View role="alert" style={[styles.notice, { marginTop: top + space.sm }]}>
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Text variant="callout">{title}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  notice: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: size.sheet,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));
