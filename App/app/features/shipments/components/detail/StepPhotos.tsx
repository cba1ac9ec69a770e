import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Icon } from '@app/components/Icon';
import { PhotoTile } from '@app/components/PhotoTile';
import { Sheet } from '@app/components/Sheet';
import { Text } from '@app/components/Text';
import type { LocalPhoto } from '@app/data';
import { PhotoThumb } from '@app/features/photos/components/PhotoThumb';
import { makeStyles, radius, size, space } from '@app/theme';
import { countOf } from '@app/utils/countOf';

/** Fills whole rows of three and of four. */
const MOST_TILES = 12;
const SHEET_COLUMNS = 3;

interface StepPhotosProps {
  stepName: string;
  photos: LocalPhoto[];
  columns: number;
  onOpen: (photo: LocalPhoto) => void;
}

/** A step's latest photos. The rest, which may be thousands, open in a list that draws only what is in view. */
export function StepPhotos({
  stepName,
  photos,
  columns,
  onOpen,
}: StepPhotosProps): ReactElement {
  const styles = useStyles();
  const [showingAll, setShowingAll] = useState(false);
  const earlier =
    photos.length > MOST_TILES ? photos.length - MOST_TILES + 1 : 0;

  const tile = (
    photo: LocalPhoto,
    index: number,
    perRow: number,
  ): ReactElement => {
    const flawed = photo.tags.some(tag => !tag.valid);
    return (
      <View key={photo.id} style={[styles.cell, { width: `${100 / perRow}%` }]}>
        <PhotoThumb
          photoId={photo.id}
          label={`Photo ${index + 1} of ${stepName}${flawed ? ', has an invalid tag' : ''}`}
          onPress={() => {
            setShowingAll(false);
            onOpen(photo);
          }}
        />
        {flawed && (
          <View style={styles.flag}>
            <Icon name="alert-circle" color="wrong" size={size.iconMedium} />
          </View>
        )}
      </View>
    );
  };

  return (
    <View style={styles.grid}>
      {earlier > 0 && (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
          <PhotoTile
            label={`Show all ${countOf(photos.length, 'photo')} of ${stepName}`}
            onPress={() => setShowingAll(true)}
          >
            <View style={[StyleSheet.absoluteFill, styles.more]}>
              <Text variant="title" color="accent">
                {photos.length.toLocaleString('en')}
              </Text>
              <Text variant="caption" color="accent">
                Show all
              </Text>
            </View>
          </PhotoTile>
        </View>
      )}
      {photos
        .slice(earlier)
        .map((photo, index) => tile(photo, earlier + index, columns))}
      <Sheet
        visible={showingAll}
        title={stepName}
        scroll={false}
        onClose={() => setShowingAll(false)}
      >
        <FlatList
          data={photos}
          numColumns={SHEET_COLUMNS}
          windowSize={5}
          renderItem={({ item, index }) => tile(item, index, SHEET_COLUMNS)}
          contentContainerStyle={styles.all}
        />
      </Sheet>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xxs },
  cell: { padding: space.xxs },
  flag: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentSoft,
  },
  all: { paddingHorizontal: space.lg - space.xxs, paddingBottom: space.lg },
}));
