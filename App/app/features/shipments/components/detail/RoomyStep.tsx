import { useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@app/components/Icon';
import { makeStyles, radius, size, space } from '@app/theme';

const LEAST_TILE = 170;
/** Beyond this, a thumbnail would blur. */
const LARGEST_TILE = 330;
/** As wide as a container number with its button. */
const LEAST_NOTES = 220;

interface RoomyStepProps {
  /** Roughly, of the card's inside. */
  width: number;
  photoCount: number;
  grid: (columns: number) => ReactNode;
  notes: ReactNode;
}

/** A step's photos, as large as its card allows. Its notes stand beside them if that leaves room, and else below. */
export function RoomyStep({
  width,
  photoCount,
  grid,
  notes,
}: RoomyStepProps): ReactElement {
  const styles = useStyles();
  const largest = Math.min(LARGEST_TILE, useWindowDimensions().height * 0.45);
  const most = Math.max(2, Math.floor(width / LEAST_TILE));
  const across = Math.min(photoCount, most);
  const photosWidth = across * largest;
  const beside = width - photosWidth >= LEAST_NOTES;
  return (
    <View style={beside ? styles.across : styles.stack}>
      <View style={beside ? { width: photosWidth } : { maxWidth: photosWidth }}>
        {grid(across)}
      </View>
      {beside ? <View style={styles.fill}>{notes}</View> : notes}
    </View>
  );
}

/** Fills the card of a step without photos, which is as high as its neighbours. */
export function NoPhoto(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.vacant}>
      <Icon name="image-outline" color="border" size={size.iconLarge} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  across: { flexDirection: 'row', gap: space.lg },
  stack: { gap: space.md },
  fill: { flex: 1 },
  vacant: {
    flexGrow: 1,
    minHeight: size.emblem,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.field,
  },
}));
