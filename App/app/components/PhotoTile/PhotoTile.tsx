import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Touchable } from '@app/components/Touchable';
import { makeStyles, radius, size, space } from '@app/theme';

interface PhotoTileProps {
  label: string;
  onPress: () => void;
  /** Laid over the bottom left corner. */
  badge?: ReactNode;
  /** Give it a width or a flex; it makes itself square. */
  style?: StyleProp<ViewStyle>;
  /** The picture, which should fill its parent. */
  children: ReactNode;
}

/** One square of a photo grid. */
export function PhotoTile({
  label,
  onPress,
  badge,
  style,
  children,
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      picture
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, style]}
    >
      {children}
      {badge && <View style={styles.badge}>{badge}</View>}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.sm,
    // Gives a photo of paperwork an edge on a white card.
    borderWidth: size.hairline,
    borderColor: colors.separator,
    backgroundColor: colors.fill,
  },
  badge: { position: 'absolute', left: space.xs, bottom: space.xs },
}));
