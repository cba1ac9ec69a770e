import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import type { Flag } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { space } from '@app/theme';

/** Lies over a photo tile's top left corner. The tile's own label must say the same. */
export function TileFlag({ flag }: { flag: Flag }): ReactElement {
  return (
    <View aria-hidden style={styles.corner}>
      <Badge tone="wrong" label={flag.title} />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: {
    position: 'absolute',
    marginRight: space.xs,
    top: space.xs,
    left: space.xs,
    pointerEvents: 'none',
  },
});
