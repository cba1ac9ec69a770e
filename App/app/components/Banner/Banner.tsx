import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import { joinWithStops } from '@stowshot/data';

import { type Action, Button } from '@app/components/Button';
import { Icon, type IconName, TONE_ICONS } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useAlert } from '@app/hooks/useAlert';
import { radius, size, space, type Tone, useTheme } from '@app/theme';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  action?: Action;
  /** Gives it the margins of a group. */
  inset?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A message that stays for as long as it is true. */
export function Banner({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
  inset,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  useAlert(tone === 'wrong' && joinWithStops([title, message]));
  return (
    <View
      role={tone === 'wrong' ? 'alert' : 'status'}
      style={[
        styles.banner,
        { backgroundColor: colors[`${tone}Soft`] },
        inset && styles.inset,
        style,
      ]}
    >
      <Icon name={icon} color={tone} size={size.iconMedium} />
      <View style={styles.words}>
        {!!title && (
          <Text variant="callout" strong>
            {title}
          </Text>
        )}
        <Text variant="callout">{message}</Text>
      </View>
      {action && <Button kind="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  inset: { marginHorizontal: space.lg, marginBottom: space.lg },
  words: { flex: 1, padding: space.md },
});
