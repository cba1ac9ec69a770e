import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, isErasure, type Reply } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { InlineMessage } from '@app/components/InlineMessage';
import { describeFilesLeft } from '@app/features/shipments/removalWording';
import { size, space } from '@app/theme';

import { HistoryRow } from './HistoryRow';

interface EndingRowProps {
  entry: Reply<'listDeletedShipments'>['items'][number];
  onOpen: () => void;
  onErase: () => void;
}

/** A deletion, whose remains can be erased, or an erasure, with any files that it has yet to remove. */
export function EndingRow({
  entry,
  onOpen,
  onErase,
}: EndingRowProps): ReactElement {
  const left = describeFilesLeft(entry.files);
  return (
    <View>
      <HistoryRow entry={entry} onPress={onOpen} />
      {left && (
        <View style={styles.note}>
          <InlineMessage {...left} silent />
        </View>
      )}
      {!isErasure(entry) && (
        <Button
          kind="plainDestructive"
          icon="eraser"
          label={i18n.t('Erase')}
          accessibilityLabel={i18n.t('Erase {reference}', {
            reference: entry.subject ?? '',
          })}
          onPress={onErase}
          style={styles.erase}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // In line with the row's words.
  note: {
    marginLeft: space.lg + size.marker + space.md,
    marginRight: space.lg,
    marginBottom: space.md,
  },
  erase: {
    alignSelf: 'flex-start',
    marginLeft: space.lg + size.marker,
    marginBottom: space.xs,
  },
});
