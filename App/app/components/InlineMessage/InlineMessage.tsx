import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, TONE_ICONS } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { size, space, type Tone } from '@app/theme';

interface InlineMessageProps {
  tone: Tone;
  message: string;
  id?: string;
}

/** A short verdict under the thing that it is about. */
export function InlineMessage({
  tone,
  message,
  id,
}: InlineMessageProps): ReactElement {
  return (
    <View style={styles.line}>
      {tone !== 'muted' && (
        <View style={styles.icon}>
          <Icon name={TONE_ICONS[tone]} color={tone} size={size.iconSmall} />
        </View>
      )}
      <Text
        id={id}
        variant="caption"
        color={tone}
        role={tone === 'wrong' ? 'alert' : undefined}
        style={styles.words}
      >
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.xs },
  icon: { paddingTop: size.border },
  words: { flexShrink: 1 },
});
