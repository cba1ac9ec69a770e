import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { makeStyles, radius, size } from '@app/theme';

interface ChipTrackProps {
  label: string;
  /** Takes the whole of its row. */
  fill?: boolean;
  children: ReactNode;
}

/** A few `joined` chips of which one is chosen, drawn as a single control. */
export function ChipTrack({
  label,
  fill,
  children,
}: ChipTrackProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, fill && styles.fill]}
    >
      <View style={styles.track} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chips: { flexDirection: 'row' },
  fill: { flexGrow: 1 },
  track: {
    position: 'absolute',
    inset: 0,
    marginVertical: (size.touch - size.chip) / 2,
    borderRadius: radius.round,
    borderWidth: size.border,
    borderColor: colors.separator,
    backgroundColor: colors.card,
  },
}));
