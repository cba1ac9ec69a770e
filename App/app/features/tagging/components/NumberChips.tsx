import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { groupContainerNumber } from '@stowshot/data';

import { Chip } from '@app/components/Chip';
import { usePhotoSource } from '@app/data';
import { FindingCrop } from '@app/features/reading/components/FindingCrop';
import { space } from '@app/theme';

import type { Tray } from '../hooks/useChipTray';

/** The whole numbers that the device read, each under the place where it stands in the photo. */
export function NumberChips({
  tray,
  photoId,
}: {
  tray: Tray;
  photoId: string;
}): ReactElement[] {
  const image = usePhotoSource(photoId, 'preview');
  return tray.numbers.map(finding => (
    <View key={finding.kind + finding.value} style={styles.number}>
      {image && tray.reading && (
        <FindingCrop
          image={image}
          finding={finding}
          aspectRatio={tray.reading.aspectRatio}
        />
      )}
      <View style={styles.chip}>
        <Chip
          mono
          icon={tray.used.includes(finding.value) ? 'check' : undefined}
          label={groupContainerNumber(finding.value)}
          onPress={() => tray.dropNumber(finding)}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  number: { gap: space.sm, paddingVertical: space.xs },
  chip: { alignItems: 'flex-start' },
});
