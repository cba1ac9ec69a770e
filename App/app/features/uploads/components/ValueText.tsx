import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { displayTagValue, isMonospaced, type TagKind } from '@stowshot/data';

import { Text } from '@app/components/Text';

export function ValueText({
  kind,
  value,
}: {
  kind: TagKind;
  value: string;
}): ReactElement {
  return (
    <Text selectable mono={isMonospaced(kind)} style={styles.wraps}>
      {displayTagValue(kind, value)}
    </Text>
  );
}

const styles = StyleSheet.create({ wraps: { flexShrink: 1 } });
