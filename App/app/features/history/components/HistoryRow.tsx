import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import {
  changesInWords,
  describeDeed,
  hasWaited,
  type HistoryEntry,
  i18n,
  lookUp,
} from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { InlineMessage } from '@app/components/InlineMessage';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useShipmentClock } from '@app/data';
import { radius, size, space, useTheme } from '@app/theme';

import { MARKS } from '../marks';
import { ChangeLine } from './ChangeLine';

interface HistoryRowProps {
  entry: HistoryEntry;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function HistoryRow({
  entry,
  trailing,
  onPress,
}: HistoryRowProps): ReactElement {
  const { colors } = useTheme();
  const formatTime = useShipmentClock(entry.shipmentId).format;
  const arrived = formatTime(entry.at, 'clock');
  const time = hasWaited(entry.at, entry.doneAt)
    ? i18n.t(
        {
          id: 'Done {doneAt} · arrived {arrivedAt} [a change reached the server]',
          message: 'Done {doneAt} · arrived {arrivedAt}',
        },
        { doneAt: formatTime(entry.doneAt), arrivedAt: arrived },
      )
    : arrived;
  const mark = lookUp(MARKS, entry.action);
  const [icon, tone] = mark ?? ['information-outline', 'muted'];
  // Leaves out the changes that the entry's sentence already states.
  const changes = changesInWords(entry).filter(
    ({ field }) => field !== 'status',
  );

  const content = (
    <>
      <View style={[styles.mark, { backgroundColor: colors[`${tone}Soft`] }]}>
        <Icon name={icon} color={tone} size={size.iconSmall} />
      </View>
      <View style={styles.words}>
        <Text selectable>
          <Text strong>{entry.byName}</Text> {describeDeed(entry)}
        </Text>
        {changes.map(change => (
          <ChangeLine
            key={change.field}
            change={change}
            formatTime={formatTime}
            gone={/_(deleted|moved_out)$/.test(entry.action)}
          />
        ))}
        {!mark && (
          <InlineMessage
            tone="waiting"
            message={i18n.t('Update Stowshot to read this entry in full')}
          />
        )}
        <Text variant="caption" color="muted">
          {entry.sentByName
            ? i18n.t('{time} · sent by {name}', {
                time,
                name: entry.sentByName,
              })
            : time}
        </Text>
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
      <View style={styles.chevron}>
        <Icon name="chevron-right" color="border" size={size.iconMedium} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    outlineOffset: -size.ring,
  },
  chevron: { alignSelf: 'center' },
  mark: {
    width: size.marker,
    height: size.marker,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  words: { flex: 1, gap: space.xxs, paddingTop: space.xxs },
});
