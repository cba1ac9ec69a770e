import { View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { makeStyles, radius, size } from '@app/theme';

interface ChipTrackProps {
  label: string;
  children: ReactNode;
}

/** A few `joined` chips of which one is chosen, drawn as a single control. */
export function ChipTrack({ label, children }: ChipTrackProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      <View style={styles.track} />
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  chips: { flexDirection: 'row' },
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
