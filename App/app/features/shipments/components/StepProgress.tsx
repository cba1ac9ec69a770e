import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, isStepDone, type Shipment, type Step } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { useStepsPending } from '@app/data';
import { makeStyles, radius, size, space } from '@app/theme';

/** With more steps than this, the gaps would leave no room for the bar. */
const MOST_SEGMENTS = 10;

/** A segment for each step, and the same in words. */
export function StepProgress({
  shipment,
  steps,
}: {
  shipment: Shipment;
  steps: readonly Step[];
}): ReactElement {
  const styles = useStyles();
  // An empty place, so that its neighbours stay where they are.
  if (useStepsPending(shipment)) return <View />;
  const done = steps.map(step => isStepDone(step, shipment));
  return (
    <View style={styles.progress}>
      <View
        style={[styles.bar, steps.length <= MOST_SEGMENTS && styles.segmented]}
      >
        {done.map((isDone, index) => (
          <View key={index} style={[styles.segment, isDone && styles.done]} />
        ))}
      </View>
      <Text variant="caption" color="muted">
        {i18n.t('{done} of {count, plural, one {# step} other {# steps}}', {
          done: done.filter(Boolean).length,
          count: steps.length,
        })}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  bar: {
    flexDirection: 'row',
    width: size.row,
    height: size.track + space.xxs,
    borderRadius: radius.round,
    overflow: 'hidden',
  },
  segmented: { gap: space.xxs },
  segment: { flex: 1, backgroundColor: colors.separator },
  done: { backgroundColor: colors.done },
}));
