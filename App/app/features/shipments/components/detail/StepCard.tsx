import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { i18n, type Shipment, type Step, strayedItems } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import type { LocalPhoto } from '@app/data';
import { OtherPhotoLink } from '@app/features/photos/components/OtherPhotoLink';
import { useOpenPhoto } from '@app/features/photos/hooks/useOpenPhoto';
import { makeStyles, radius, size, space } from '@app/theme';

import { useMay } from '../../hooks/useMay';
import { NoPhoto, RoomyStep } from './RoomyStep';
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
  /** Given where cards can stand side by side. */
  width: number | undefined;
  /** A card in its row has photos. */
  besidePhotos: boolean;
  onShowAll: () => void;
}

/** One step of the checklist, with its photos and what they record. */
export function StepCard({
  shipment,
  photos: allPhotos,
  step,
  position,
  standing,
  width,
  besidePhotos,
  onShowAll,
}: StepCardProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const may = useMay(shipment);
  const openPhoto = useOpenPhoto(shipment);
  const photos = useMemo(
    () => allPhotos.filter(photo => photo.stepId === step.id),
    [allPhotos, step.id],
  );
  // Known before the photos have loaded, so the card does not jump when they do.
  const count = shipment.stepPhotoCounts[step.id] ?? 0;
  const shipmentId = shipment.id;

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
      label={i18n.t('Add a photo to {step}', { step: step.name })}
      onPress={() =>
        navigation.navigate('Capture', { shipmentId, stepId: step.id })
      }
    />
  );
  const grid = (columns: number, aspectRatio = 1): ReactElement => (
    <LatestPhotos
      shipment={shipment}
      stepName={step.name}
      photos={photos}
      count={count}
      columns={columns}
      aspectRatio={aspectRatio}
      onShowAll={onShowAll}
    />
  );
  const notes = (
    <StepNotes
      shipment={shipment}
      step={step}
      photos={photos}
      standing={standing}
      style={[styles.stack, !width && count === 0 && styles.underName]}
    />
  );

  function body(): ReactElement {
    if (count === 0)
      return (
        <>
          {besidePhotos && <NoPhoto />}
          {notes}
        </>
      );
    if (width)
      return (
        <RoomyStep
          width={width - space.xxxl}
          photoCount={count}
          grid={grid}
          notes={notes}
        />
      );
    // On a phone, a lone photo leaves room for its tags beside it.
    if (count === 1)
      return (
        <View style={styles.across}>
          <View style={styles.onePart}>{grid(1)}</View>
          <View style={styles.twoParts}>{notes}</View>
        </View>
      );
    return (
      <>
        {grid(3)}
        {notes}
      </>
    );
  }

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
      <View style={[styles.across, !!width && styles.tight]}>
        <View style={styles.onePart}>{heading}</View>
        {camera}
      </View>
      {body()}
      {strayedItems(step, shipment, allPhotos).map(({ item, photo }) => (
        <OtherPhotoLink
          key={item.id}
          photo={photo}
          holds={item.label}
          advice={i18n.t(
            'It counts only in this step. Move that photo back, or tag one here instead.',
          )}
          onOpen={openPhoto}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    gap: space.md,
    flexGrow: 1,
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
  tight: { gap: space.xs },
  onePart: { flex: 1 },
  twoParts: { flex: 2 },
  stack: { gap: space.md },
  underName: { marginLeft: size.marker + space.md },
}));
