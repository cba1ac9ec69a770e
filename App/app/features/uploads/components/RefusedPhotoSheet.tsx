import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { displayTagValue } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { operationOf, type Upload, useLocalPhotos, useNames } from '@app/data';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';

import type { Way } from './AttentionCard';

interface RefusedPhotoSheetProps {
  upload: Upload;
  ways: Way[];
  onClose: () => void;
}

/** One refused photo, large and with its tags, and the ways on for it alone. */
export function RefusedPhotoSheet({
  upload,
  ways,
  onClose,
}: RefusedPhotoSheetProps): ReactElement {
  const names = useNames();
  const photo = useLocalPhotos().photos.get(upload.photoId);
  return (
    <Sheet
      visible
      title={operationOf(upload).describe(upload, names)}
      onClose={onClose}
    >
      <Group>
        <View role="img" aria-label="The photo" style={styles.picture}>
          <PhotoImage photoId={upload.photoId} size="preview" />
        </View>
        {photo?.tags.map(({ tagItemId, value }) => {
          const { label = 'Tag', kind = 'text' } = names.item(tagItemId) ?? {};
          return (
            <Row
              key={tagItemId}
              label={label}
              value={displayTagValue(kind, value)}
            />
          );
        })}
        {photo?.damage && (
          <Row label="Damage" value={photo.damage.note || 'Marked'} />
        )}
      </Group>
      <Group label="This photo only">
        {ways.map(({ kind, label, onPress }) => (
          <Row
            key={label}
            label={label}
            kind={kind === 'destructive' ? kind : 'action'}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 4 / 3 } });
