import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { charactersOf } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { radius, size, type Tone, useTheme } from '@app/theme';

interface AvatarProps {
  name: string;
  tone?: Tone;
}

function initialsOf(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map(word => charactersOf(word)[0])
    .join('')
    .toUpperCase();
}

/** Someone's initials. Screen readers skip it, so put the name beside it. */
export function Avatar({ name, tone = 'accent' }: AvatarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors[tone] }]}>
      <Text variant="tiny" color="card" allowFontScaling={false}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: size.chip,
    height: size.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
