import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import type { TagKind } from '@stowshot/data';

import { TagText } from '@app/features/tagKinds/PresentedTag';

export function ValueText({
  kind,
  value,
}: {
  kind: TagKind;
  value: string;
}): ReactElement {
  return (
    <TagText selectable item={{ kind }} tag={{ value }} style={styles.wraps} />
  );
}

const styles = StyleSheet.create({ wraps: { flexShrink: 1 } });
