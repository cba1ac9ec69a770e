import { View } from 'react-native';
import type { ReactElement } from 'react';

import {
  failedChecksOf,
  i18n,
  missingItems,
  type Shipment,
  type Step,
  type TagItem,
} from '@stowshot/data';

import { Text } from '@app/components/Text';
import type { LocalPhoto } from '@app/data';
import { describeStepPhotos } from '@app/features/shipments/describeStepPhotos';
import { makeStyles, radius, size, space } from '@app/theme';

/** What the step asks for, over the viewfinder: its check, its hint, and its count of photos until there are enough. */
export function StepBrief({
  step,
  check,
  photos,
  shipment,
}: {
  step: Step;
  /** What Pass and Fail answer. */
  check: TagItem | undefined;
  photos: readonly LocalPhoto[];
  shipment: Shipment;
}): ReactElement | null {
  const styles = useStyles();
  // Pass and Fail always take one photo, so only a greater need is worth the room.
  const tooFew =
    photos.length < step.minPhotos && (!check || step.minPhotos > 1);
  if (!check && !step.hint && !tooFew) return null;

  const checks = new Map(check && [[check.id, check]]);
  const failed = photos.some(photo => failedChecksOf(photo, checks).length > 0);
  // Says why an answer has not moved the camera on.
  const [missing] =
    check && photos.length > 0 ? missingItems(step, shipment) : [];
  return (
    <View style={styles.brief}>
      {check && (
        <View aria-live="polite">
          <Text variant="heading" color="onPhoto" centered>
            {check.label}
          </Text>
        </View>
      )}
      {failed && (
        <Text variant="callout" color="wrong" centered style={styles.failed}>
          {i18n.t('Failed on an earlier photo. Pass does not undo that.')}
        </Text>
      )}
      {!!step.hint && !failed && (
        <Text variant="callout" color="onPhoto" centered>
          {step.hint}
        </Text>
      )}
      {missing && (
        <Text variant="callout" strong color="onPhoto" centered>
          {i18n.t('Still needed: {label}', { label: missing.label })}
        </Text>
      )}
      {tooFew && (
        <Text variant="callout" strong color="onPhoto" centered>
          {describeStepPhotos(step, photos.length)}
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
  // Solid, since red cannot be read over a bright picture.
  failed: {
    marginVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.wrongSoft,
  },
}));
