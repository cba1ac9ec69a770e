import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import {
  describeDamage,
  i18n,
  joinWithCommas,
  type PhotoTag,
  type Shipment,
  type Step,
} from '@stowshot/data';

import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { type LocalPhoto, useAllSteps } from '@app/data';
import { useWorded } from '@app/language';

import { useMay } from '../../hooks/useMay';
import { stepTagLines } from '../../stepTagLines';
import { withCarriedItems } from '../../withCarriedItems';
import { StepDamage } from './StepDamage';
import type { StepStanding } from './StepHeading';
import { StepTags } from './StepTags';

interface StepNotesProps {
  shipment: Shipment;
  step: Step;
  /** Those of the step's photos that the device has. */
  photos: LocalPhoto[];
  standing: StepStanding;
  style: StyleProp<ViewStyle>;
}

/** What a step asks for and what its photos record. Nothing, if there is nothing to say. */
export function StepNotes({
  shipment,
  step,
  photos,
  standing,
  style,
}: StepNotesProps): ReactElement | null {
  const navigation = useNavigation();
  const mayEdit = useMay(shipment)('edit');
  const allSteps = useAllSteps();
  const lines = useWorded(() => {
    const held = photos.flatMap(({ tags }) => tags.map(tag => tag.tagItemId));
    const items = withCarriedItems(step, allSteps, new Set(held));
    return stepTagLines({ ...step, items }, photos);
  }, [step, allSteps, photos]);
  const latest = photos.at(-1);
  const blocking = standing === 'blocking';

  const isDone = standing === 'done' || standing === 'flagged';
  const hint = !isDone && mayEdit && step.hint;
  const required =
    !shipment.stepPhotoCounts[step.id] &&
    !blocking &&
    joinWithCommas(
      step.items.flatMap(item => (item.required ? item.label : [])),
    );
  // Until its photos have loaded, a step's tags are not known to be missing.
  const showsTags = lines.length > 0 && (!!latest || blocking);
  const damageNotes = photos.flatMap(({ damage }) =>
    damage ? describeDamage(damage) : [],
  );
  const addedLate = photos.filter(photo => photo.addedAfterSubmission).length;
  if (![hint, required, showsTags, damageNotes.length, addedLate].some(Boolean))
    return null;

  const fix =
    latest && mayEdit
      ? (tag?: PhotoTag) =>
          navigation.navigate('PhotoTagging', {
            shipmentId: shipment.id,
            photoId: tag?.photoId ?? latest.id,
          })
      : undefined;

  return (
    <View style={style}>
      {!!hint && (
        <Text variant="callout" color="muted">
          {hint}
        </Text>
      )}
      {!!required && (
        <InlineMessage
          tone="muted"
          icon="tag-outline"
          message={i18n.t('Required: {tagLabels}', { tagLabels: required })}
        />
      )}
      {showsTags && (
        <StepTags
          shipment={shipment}
          lines={lines}
          missingTone={blocking ? 'wrong' : 'waiting'}
          onFix={fix}
        />
      )}
      <StepDamage notes={damageNotes} />
      {addedLate > 0 && (
        <InlineMessage
          tone="muted"
          icon="clock-outline"
          message={i18n.t(
            '{count, plural, one {# photo} other {# photos}} added after submission',
            { count: addedLate },
          )}
        />
      )}
    </View>
  );
}
