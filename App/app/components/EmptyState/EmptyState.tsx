import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { type Action, Button } from '@app/components/Button';
import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { radius, size, space, type Tone, useTheme } from '@app/theme';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
}

/** Fills the place of content that is not there. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.state}>
      <View style={[styles.emblem, { backgroundColor: colors[`${tone}Soft`] }]}>
        <Icon name={icon} color={tone} size={size.iconLarge} />
      </View>
      <View style={styles.words}>
        <Text variant="heading" heading={2} centered>
          {title}
        </Text>
        {!!message && (
          <Text variant="callout" color="muted" centered>
            {message}
          </Text>
        )}
      </View>
      {action && <Button kind="secondary" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  emblem: {
    width: size.emblem,
    height: size.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { width: '100%', maxWidth: size.dialog, gap: space.xs },
});
