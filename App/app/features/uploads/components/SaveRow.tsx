import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Row } from '@app/components/Row';
import type { Upload } from '@app/data';
import { space } from '@app/theme';

import { useSaveToDevice } from '../hooks/useSaveToDevice';
import { SaveStatus } from './SaveStatus';

/** "Save to device" as a row of a group. */
export function SaveRow({
  uploads,
}: {
  uploads: readonly Upload[];
}): ReactElement {
  const saving = useSaveToDevice(uploads);
  return (
    <>
      <Row
        kind="action"
        icon="tray-arrow-down"
        label={saving.action.label}
        detail={i18n.t(
          'A ZIP of {count, plural, one {# photo} other {# photos}}, with tags',
          { count: uploads.length },
        )}
        onPress={saving.action.onPress}
      />
      <SaveStatus saving={saving} style={styles.status} />
    </>
  );
}

const styles = StyleSheet.create({
  status: { margin: space.lg, marginTop: space.xs },
});
