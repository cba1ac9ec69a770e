import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import {
  countOf,
  type PhotoTag,
  type Shipment,
  type Step,
} from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import type { LocalPhoto } from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, radius, size, space } from '@app/theme';

import { useMay } from '../../hooks/useMay';
import { stepTagLines } from '../../stepTagLines';
import { StepDamage } from './StepDamage';
import { StepHeading, type StepStanding } from './StepHeading';
import { LatestPhotos } from './StepPhotos';
import { StepTags } from './StepTags';

interface StepCardProps {
  shipment: Shipment;
  /** All of the shipment's. */
  photos: LocalPhoto[];
  step: Step;
  position: number;
  standing: StepStanding;
  onShowAll: () => void;
}

/** One line of the checklist. Where there is room, the photos stand beside the tags. */
export function StepCard({
  shipment,
  photos: allPhotos,
  step,
  position,
  standing,
  onShowAll,
}: StepCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const may = useMay(shipment);
  const wide = useWidthClass() !== 'phone';
  const photos = useMemo(
    () => allPhotos.filter(photo => photo.stepId === step.id),
    [allPhotos, step.id],
  );
  // Known before the photos have loaded, so the card has its height and tells no untruth meanwhile.
  const count = shipment.stepPhotoCounts[step.id] ?? 0;
  const untouched = count === 0 && standing !== 'blocking';
  const unloaded = count > 0 && photos.length === 0;
  const lines = useMemo(
    () => (untouched || unloaded ? [] : stepTagLines(step, photos)),
    [untouched, unloaded, step, photos],
  );
  const needs = step.items
    .filter(item => untouched && item.required)
    .map(item => item.label)
    .join(', ');
  const latest = photos.at(-1);
  const addedLate = photos.filter(photo => photo.addedAfterSubmission).length;
  const shipmentId = shipment.id;

  const fix =
    latest && may('edit')
      ? (tag?: PhotoTag) =>
          navigation.navigate('PhotoTagging', {
            shipmentId,
            photoId: tag?.photoId ?? latest.id,
          })
      : undefined;
  const hint = standing !== 'done' && may('edit') && step.hint;
  const damageNotes = photos.flatMap(photo => photo.damage?.note ?? []);
  const hasNotes =
    !!hint ||
    !!needs ||
    lines.length > 0 ||
    damageNotes.length > 0 ||
    addedLate > 0;
  // On a phone, a lone photo leaves room for its tags beside it.
  const lone = count === 1;

  const heading = (
    <StepHeading
      step={step}
      position={position}
      standing={standing}
      photoCount={count}
    />
  );
  const camera = may('addPhoto') && !step.archived && (
    <IconButton
      icon="camera-plus-outline"
      fill="accentSoft"
      label={`Add a photo to ${step.name}`}
      onPress={() =>
        navigation.navigate('Capture', { shipmentId, stepId: step.id })
      }
    />
  );
  const grid = (columns: number): ReactElement | false =>
    count > 0 && (
      <LatestPhotos
        shipment={shipment}
        stepName={step.name}
        photos={photos}
        count={count}
        columns={columns}
        onShowAll={onShowAll}
      />
    );
  const notes = hasNotes && (
    <View style={[styles.stack, (wide || count === 0) && styles.underName]}>
      {!!hint && (
        <Text variant="callout" color="muted">
          {hint}
        </Text>
      )}
      {!!needs && (
        <InlineMessage
          tone="muted"
          icon="tag-outline"
          message={`Required: ${needs}`}
        />
      )}
      {lines.length > 0 && (
        <StepTags
          shipment={shipment}
          lines={lines}
          missingTone={standing === 'blocking' ? 'wrong' : 'waiting'}
          onFix={fix}
        />
      )}
      <StepDamage notes={damageNotes} />
      {addedLate > 0 && (
        <InlineMessage
          tone="muted"
          icon="clock-outline"
          message={`${countOf(addedLate, 'photo')} added after submission`}
        />
      )}
    </View>
  );

  return (
    <View
      role="group"
      aria-label={step.name}
      style={[
        styles.card,
        standing === 'next' && styles.next,
        standing === 'blocking' && styles.blocking,
      ]}
    >
      {wide ? (
        <View style={styles.across}>
          <View style={[styles.stack, styles.twoParts]}>
            {heading}
            {notes}
          </View>
          {count > 0 && <View style={styles.threeParts}>{grid(4)}</View>}
          {camera}
        </View>
      ) : (
        <View style={styles.stack}>
          <View style={styles.across}>
            <View style={styles.onePart}>{heading}</View>
            {camera}
          </View>
          {lone ? (
            <View style={styles.across}>
              <View style={styles.onePart}>{grid(1)}</View>
              <View style={styles.twoParts}>{notes}</View>
            </View>
          ) : (
            <>
              {grid(3)}
              {notes}
            </>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    marginHorizontal: space.lg,
    marginBottom: space.md,
    paddingHorizontal: space.lg - size.ring,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: size.ring,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  next: { borderColor: colors.accent },
  blocking: { borderColor: colors.wrong },
  across: { flexDirection: 'row', gap: space.lg },
  onePart: { flex: 1 },
  twoParts: { flex: 2 },
  threeParts: { flex: 3 },
  stack: { gap: space.md },
  underName: { marginLeft: size.marker + space.md },
}));
