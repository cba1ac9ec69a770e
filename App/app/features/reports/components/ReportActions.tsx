import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { notify } from '@app/components/Notice';
import { type LocalDocument, useDevice } from '@app/device';
import { space } from '@app/theme';

interface ReportActionsProps {
  document: LocalDocument;
  /** Under the thumb, across the whole screen. */
  large: boolean;
}

export function ReportActions({
  document,
  large,
}: ReportActionsProps): ReactElement {
  const { documents } = useDevice();
  const style = large && styles.wide;
  const failedTo = (action: string) => (): void =>
    notify(`Could not ${action} the report. Try again.`, 'wrong');

  return (
    <View style={styles.actions}>
      <Button
        label="Download"
        icon="download"
        kind={documents.share ? 'secondary' : 'primary'}
        large={large}
        style={style}
        onPress={() => void documents.save(document).catch(failedTo('save'))}
      />
      {documents.share && (
        <Button
          label="Share"
          icon="share-variant-outline"
          large={large}
          style={style}
          onPress={() =>
            void documents.share?.(document).catch(failedTo('share'))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 1 },
});
