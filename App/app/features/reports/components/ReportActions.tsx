import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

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
  const complain = (message: string) => (): void => notify(message, 'wrong');

  return (
    <View style={styles.actions}>
      <Button
        label={i18n.t('Download')}
        icon="download"
        kind={documents.share ? 'secondary' : 'primary'}
        large={large}
        style={style}
        onPress={() =>
          void documents
            .save(document)
            .catch(complain(i18n.t('Could not save the report. Try again.')))
        }
      />
      {documents.share && (
        <Button
          label={i18n.t('Share')}
          icon="share-variant-outline"
          large={large}
          style={style}
          onPress={() =>
            void documents
              .share?.(document)
              .catch(complain(i18n.t('Could not share the report. Try again.')))
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  wide: { flexGrow: 1, minWidth: '45%' },
});
