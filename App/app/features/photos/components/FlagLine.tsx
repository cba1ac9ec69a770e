import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { size, space } from '@app/theme';

/** States an exception. It is a fact on record, so unlike an error it is not announced. */
export function FlagLine({
  text,
  small,
}: {
  text: string;
  small?: boolean;
}): ReactElement {
  return (
    <View style={styles.line}>
      <Icon
        name="flag"
        color="wrong"
        size={small ? size.iconSmall : size.iconMedium}
      />
      <Text
        variant={small ? 'caption' : 'callout'}
        color="wrong"
        numberOfLines={5}
        style={styles.words}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  words: { flexShrink: 1 },
});
