import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Icon, type IconName, TONE_ICONS } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useAlert } from '@app/hooks/useAlert';
import { size, space, type Tone } from '@app/theme';

interface InlineMessageProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  id?: string;
  /** For a standing fact, which unlike an error is not announced. */
  silent?: boolean;
}

/** A short verdict under the thing that it is about. */
export function InlineMessage({
  tone,
  message,
  icon = tone === 'muted' ? undefined : TONE_ICONS[tone],
  id,
  silent,
}: InlineMessageProps): ReactElement {
  const isError = tone === 'wrong' && !silent;
  useAlert(isError && message);
  return (
    <View style={styles.line}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={tone} size={size.iconSmall} />
        </View>
      )}
      <Text
        id={id}
        variant="caption"
        color={tone}
        role={isError ? 'alert' : undefined}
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
