import { View } from 'react-native';
import type { ReactElement } from 'react';

import type { Step } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { describeStepPhotos } from '@app/features/shipments/describeStepPhotos';
import { makeStyles, radius, size, space } from '@app/theme';

/** What the step asks for, over the viewfinder: its hint, and its count of photos until there are enough. */
export function StepBrief({
  step,
  photoCount,
}: {
  step: Step;
  photoCount: number;
}): ReactElement | null {
  const styles = useStyles();
  const tooFew = photoCount < step.minPhotos;
  if (!step.hint && !tooFew) return null;
  return (
    <View style={styles.brief}>
      {!!step.hint && (
        <Text variant="callout" color="onPhoto" centered>
          {step.hint}
        </Text>
      )}
      {tooFew && (
        <Text variant="callout" strong color="onPhoto" centered>
          {describeStepPhotos(step, photoCount)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  brief: {
    alignSelf: 'center',
    maxWidth: size.sheet,
    marginHorizontal: space.lg,
    marginTop: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: colors.photoScrim,
    pointerEvents: 'none',
  },
}));
