import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { i18n, type ReportRun } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { notify } from '@app/components/Notice';
import { useHasRole } from '@app/data';
import { type LocalDocument, useDevice } from '@app/device';
import { space } from '@app/theme';

interface ReportActionsProps {
  report: ReportRun;
  document: LocalDocument;
  /** Under the thumb, across the whole screen. */
  large: boolean;
}

export function ReportActions({
  report: { shipmentId, templateId },
  document,
  large,
}: ReportActionsProps): ReactElement {
  const navigation = useNavigation();
  const { documents } = useDevice();
  const mayLink = useHasRole('operator');
  const style = large && styles.wide;
  const complain = (message: string) => (): void => notify(message, 'wrong');

  return (
    <View style={styles.actions}>
      <Button
        label={i18n.t('Download')}
        icon="download"
        kind={documents.share || mayLink ? 'secondary' : 'primary'}
        large={large}
        style={style}
        onPress={() =>
          void documents
            .save(document)
            .catch(complain(i18n.t('Could not save the report. Try again.')))
        }
      />
      {mayLink && (
        <Button
          label={i18n.t('Send a link')}
          icon="link-variant"
          kind={documents.share ? 'secondary' : 'primary'}
          large={large}
          style={style}
          onPress={() =>
            navigation.navigate('ShipmentLinks', { shipmentId, templateId })
          }
        />
      )}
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
