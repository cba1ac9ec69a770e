import { useWindowDimensions, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from '@app/components/Icon';
import { makeStyles, radius, size, space } from '@app/theme';

const LEAST_TILE = 160;
/** Beyond this, a thumbnail would blur. */
const HIGHEST_TILE = 320;
const WIDEST_SHAPE = 4 / 3;
/** As wide as a container number with its button. */
const LEAST_NOTES = 220;

interface RoomyStepProps {
  /** Roughly, of the card's inside. */
  width: number;
  photoCount: number;
  grid: (columns: number, aspectRatio: number) => ReactNode;
  notes: ReactNode;
}

/** A step's photos, as large as its card allows. Its notes stand beside them if that leaves room. */
export function RoomyStep({
  width,
  photoCount,
  grid,
  notes,
}: RoomyStepProps): ReactElement {
  const styles = useStyles();
  const highest = Math.min(HIGHEST_TILE, useWindowDimensions().height * 0.45);
  const most = Math.max(2, Math.floor(width / LEAST_TILE));
  const across = Math.min(photoCount, most);
  const beside = width - across * highest >= LEAST_NOTES;
  const widest = across * highest * WIDEST_SHAPE;
  const photosWidth = Math.min(widest, beside ? width - LEAST_NOTES : width);
  const photos = grid(across, Math.max(1, photosWidth / across / highest));
  if (beside)
    return (
      <View style={styles.across}>
        <View style={{ width: photosWidth }}>{photos}</View>
        <View style={styles.fill}>{notes}</View>
      </View>
    );

  // Under several lines of photos, the notes would be out of sight.
  const notesFirst = photoCount > across;
  return (
    <View style={styles.stack}>
      {notesFirst && notes}
      <View style={{ maxWidth: widest }}>{photos}</View>
      {!notesFirst && notes}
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
