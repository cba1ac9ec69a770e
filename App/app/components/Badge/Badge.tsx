import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { radius, size, space, type Tone, useTheme } from '@app/theme';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Without its pill, which would be too loud all down a table. */
  plain?: boolean;
}

/** A state, in a word and a colour. */
export function Badge({
  label,
  tone = 'muted',
  icon,
  plain,
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        plain
          ? styles.shrink
          : [styles.pill, { backgroundColor: colors[`${tone}Soft`] }],
      ]}
    >
      {icon && <Icon name={icon} color={tone} size={size.iconSmall} />}
      <Text variant="tiny" color={tone} numberOfLines={2} style={styles.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
  },
  shrink: { flexShrink: 1 },
  pill: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
});
