import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { describeDamage, i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import {
  operationOf,
  selectUnsentPhoto,
  type Upload,
  useNames,
} from '@app/data';
import { PhotoDrawing } from '@app/features/photos/components/PhotoDrawing';
import { PhotoImage } from '@app/features/photos/components/PhotoImage';
import { useStoreSelector } from '@app/redux';

import type { Way } from './AttentionCard';
import { SaveRow } from './SaveRow';
import { ValueText } from './ValueText';

const ICONS = {
  primary: 'folder-move-outline',
  secondary: 'refresh',
  destructive: 'trash-can-outline',
} as const;

interface RefusedPhotoSheetProps {
  upload: Upload;
  waysOn: Way[];
  discard: Way;
  onClose: () => void;
}

/** One refused photo, large and with its tags, and the ways on for it alone. */
export function RefusedPhotoSheet({
  upload,
  waysOn,
  discard,
  onClose,
}: RefusedPhotoSheetProps): ReactElement {
  const names = useNames();
  const { tags, damage, drawing } = useStoreSelector(state =>
    selectUnsentPhoto(state, upload),
  );

  const rowOf = ({ kind, label, onPress }: Way): ReactElement => (
    <Row
      key={label}
      icon={ICONS[kind]}
      label={label}
      kind={kind === 'destructive' ? kind : 'action'}
      onPress={() => {
        onClose();
        onPress();
      }}
    />
  );
  return (
    <Sheet
      visible
      title={operationOf(upload).describe(upload, names)}
      onClose={onClose}
    >
      <Group>
        <View
          role="img"
          aria-label={i18n.t('The photo')}
          style={styles.picture}
        >
          <PhotoImage photoId={upload.photoId} size="preview" />
          <PhotoDrawing drawing={drawing} />
        </View>
        {tags.map(({ id, label, kind, value }) => (
          <Row
            key={id}
            label={label}
            badge={<ValueText kind={kind} value={value} />}
          />
        ))}
        {damage && (
          <Row
            label={i18n.t({ id: 'Damage [noun]', message: 'Damage' })}
            value={
              describeDamage(damage) ||
              i18n.t({ id: 'Marked [as showing damage]', message: 'Marked' })
            }
          />
        )}
      </Group>
      <Group label={i18n.t('This photo only')}>
        {waysOn.map(rowOf)}
        <SaveRow uploads={[upload]} />
        {rowOf(discard)}
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({ picture: { aspectRatio: 4 / 3 } });
