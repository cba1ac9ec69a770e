import { FlatList, StyleSheet, View, type ViewStyle } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, type Shipment } from '@stowshot/data';

import { PhotoTile } from '@app/components/PhotoTile';
import { Sheet } from '@app/components/Sheet';
import { Text } from '@app/components/Text';
import type { LocalPhoto } from '@app/data';
import { makeStyles, radius, space } from '@app/theme';

import { StepPhoto } from './StepPhoto';

/** A card shows about so many, in whole rows. */
const USUAL_TILES = 12;
const SHEET_COLUMNS = 3;

interface StepPhotosProps {
  shipment: Shipment;
  stepName: string;
  photos: LocalPhoto[];
}

const cell = (columns: number): ViewStyle => ({
  width: `${100 / columns}%`,
  padding: space.xxs,
});

interface LatestPhotosProps extends StepPhotosProps {
  /** Of all its photos. Those that the device lacks, which are the oldest, stand as blank tiles. */
  count: number;
  columns: number;
  aspectRatio: number;
  onShowAll: () => void;
}

/** A step's latest photos, and the way to the rest. */
export function LatestPhotos({
  photos,
  count,
  columns,
  aspectRatio,
  onShowAll,
  ...step
}: LatestPhotosProps): ReactElement {
  const styles = useStyles();
  const most = Math.ceil(USUAL_TILES / columns) * columns;
  const earlier = photos.length > most ? photos.length - most + 1 : 0;
  const blanks = Math.min(count, most) - photos.length;

  return (
    <View style={styles.grid}>
      {Array.from({ length: blanks }, (_, index) => (
        <View key={index} style={cell(columns)}>
          <View style={[styles.blank, { aspectRatio }]} />
        </View>
      ))}
      {earlier > 0 && (
        <View style={cell(columns)}>
          <PhotoTile
            label={i18n.t(
              'Show all {count, plural, one {# photo} other {# photos}} of {step}',
              { count: photos.length, step: step.stepName },
            )}
            onPress={onShowAll}
            style={{ aspectRatio }}
          >
            <View style={[StyleSheet.absoluteFill, styles.more]}>
              <Text variant="title" color="accent">
                {i18n.number(photos.length)}
              </Text>
              <Text variant="caption" color="accent" centered>
                {i18n.t('Show all')}
              </Text>
            </View>
          </PhotoTile>
        </View>
      )}
      {photos.slice(earlier).map((photo, index) => (
        <View key={photo.id} style={cell(columns)}>
          <StepPhoto
            {...step}
            photo={photo}
            index={earlier + index}
            aspectRatio={aspectRatio}
          />
        </View>
      ))}
    </View>
  );
}

/** Draws only the photos in view, of what may be thousands. Inside another list it would not scroll in a browser. */
export function AllPhotosSheet({
  photos,
  onClose,
  ...step
}: StepPhotosProps & { onClose: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <Sheet visible title={step.stepName} scroll={false} onClose={onClose}>
      <FlatList
        data={photos}
        numColumns={SHEET_COLUMNS}
        windowSize={5}
        renderItem={({ item, index }) => (
          <View style={cell(SHEET_COLUMNS)}>
            <StepPhoto {...step} photo={item} index={index} onOpen={onClose} />
          </View>
        )}
        contentContainerStyle={styles.all}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  blank: {
    borderRadius: radius.sm,
    backgroundColor: colors.fill,
  },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
  all: { paddingHorizontal: space.lg - space.xxs, paddingBottom: space.lg },
}));
