import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import {
  countFlags,
  describeFlags,
  i18n,
  isAtStage,
  type Shipment,
  type TagKind,
  zoneNote,
} from '@stowshot/data';

import { Icon, type IconName } from '@app/components/Icon';
import { NumberText } from '@app/components/NumberText';
import { Text, type TextProps } from '@app/components/Text';
import { type LocalShipment, useSiteClock, useTimeZone } from '@app/data';
import { size, type Tone } from '@app/theme';

import { describeWaiting } from '../../describeWaiting';
import { shortDue } from '../../listTimes';

export function Words(props: TextProps): ReactElement {
  return (
    <Text variant="caption" numberOfLines={1} style={styles.fit} {...props} />
  );
}

function Sign({
  icon,
  tone,
  message,
}: {
  icon: IconName;
  tone: Tone;
  message: string;
}): ReactElement {
  return (
    <View accessible role="img" aria-label={message}>
      <Icon name={icon} color={tone} size={size.iconSmall} />
    </View>
  );
}

export function ReferenceCell({
  shipment,
}: {
  shipment: LocalShipment;
}): ReactElement {
  const waiting = describeWaiting(shipment);
  return (
    <>
      <Words strong>{shipment.reference}</Words>
      {waiting && <Sign {...waiting} />}
    </>
  );
}

export function NumberCell({
  value,
  kind,
}: {
  value: string | null;
  kind?: TagKind;
}): ReactElement | null {
  if (!value) return null;
  return (
    <NumberText
      variant="caption"
      numberOfLines={1}
      kind={kind}
      value={value}
      style={styles.fit}
    />
  );
}

export function DueCell({
  shipment,
  now,
}: {
  shipment: Shipment;
  now: string;
}): ReactElement | null {
  const { dueAt, siteId, status } = shipment;
  const { timeZone } = useSiteClock(siteId);
  const usualZone = useTimeZone();
  if (!dueAt) return null;

  const isLate = isAtStage(shipment, 'late', now);
  const calm = status === 'draft' ? 'text' : 'muted';
  const note = zoneNote(dueAt, timeZone, usualZone);
  return (
    <>
      <View style={styles.fit}>
        <Words color={isLate ? 'wrong' : calm}>
          {shortDue(dueAt, timeZone, now)}
        </Words>
        {!!note && (
          <Words variant="note" color="muted">
            {note}
          </Words>
        )}
      </View>
      {isLate && (
        <Sign
          icon="clock-alert-outline"
          tone="wrong"
          message={i18n.t({ id: 'Late [a job]', message: 'Late' })}
        />
      )}
    </>
  );
}

export function ExceptionsCell({
  shipment,
}: {
  shipment: Shipment;
}): ReactElement | null {
  const count = countFlags(shipment);
  if (count === 0) return null;
  return (
    <>
      <Sign icon="flag" tone="wrong" message={describeFlags(shipment)} />
      <Words aria-hidden strong color="wrong">
        {count}
      </Words>
    </>
  );
}

const styles = StyleSheet.create({
  fit: { flexShrink: 1 },
});
