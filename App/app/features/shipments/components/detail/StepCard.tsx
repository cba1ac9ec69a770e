import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { type Shipment, type Step, strayedItems } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import type { LocalPhoto } from '@app/data';
import { OtherPhotoLink } from '@app/features/photos/components/OtherPhotoLink';
import { useOpenPhoto } from '@app/features/photos/hooks/useOpenPhoto';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { makeStyles, radius, size, space } from '@app/theme';

import { useMay } from '../../hooks/useMay';
import { StepHeading, type StepStanding } from './StepHeading';
import { StepNotes } from './StepNotes';
import { LatestPhotos } from './StepPhotos';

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
  const openPhoto = useOpenPhoto(shipment);
  const wide = useWidthClass() !== 'phone';
  const photos = useMemo(
    () => allPhotos.filter(photo => photo.stepId === step.id),
    [allPhotos, step.id],
  );
  // Known before the photos have loaded, so the card does not jump when they do.
  const count = shipment.stepPhotoCounts[step.id] ?? 0;
  const shipmentId = shipment.id;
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
  const notes = (
    <StepNotes
      shipment={shipment}
      step={step}
      photos={photos}
      standing={standing}
      style={[styles.stack, (wide || count === 0) && styles.underName]}
    />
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
      {strayedItems(step, shipment, allPhotos).map(({ item, photo }) => (
        <OtherPhotoLink
          key={item.id}
          photo={photo}
          holds={item.label}
          advice="It counts only in this step. Move that photo back, or tag one here instead."
          onOpen={openPhoto}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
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
