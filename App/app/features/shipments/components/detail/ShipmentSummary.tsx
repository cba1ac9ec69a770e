import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { Divider } from 'react-native-paper';

import {
  describeWorkTime,
  i18n,
  isFlagged,
  milestonesOf,
  mismatchesOf,
  NUMBER_FIELDS,
  NUMBER_KINDS,
  transportUnitOf,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { HeaderAction } from '@app/components/Screen';
import { Text } from '@app/components/Text';
import {
  type LocalShipment,
  useCustomers,
  usePersonName,
  useSiteClock,
  useSites,
} from '@app/data';
import { size, space } from '@app/theme';

import { useMay } from '../../hooks/useMay';
import { useServerActions } from '../../hooks/useServerActions';
import { StatusBadge } from '../StatusBadge';
import { type CellKind, NumberCell } from './NumberCell';
import { ShipmentExceptions } from './ShipmentExceptions';
import { ShipmentFiling } from './ShipmentFiling';

/** `sender` sent what someone else had left on a device. A name that is not known is empty. */
const DEEDS: Record<
  'created' | 'submitted',
  (name: string, sender: string) => string
> = {
  created(name, sender) {
    if (!name)
      return i18n.t({ id: 'Created [a shipment]', message: 'Created' });
    return sender
      ? i18n.t('Created by {name}, sent by {sender}', { name, sender })
      : i18n.t('Created by {name}', { name });
  },
  submitted(name, sender) {
    if (!name)
      return i18n.t({ id: 'Submitted [a status]', message: 'Submitted' });
    return sender
      ? i18n.t('Submitted by {name}, sent by {sender}', { name, sender })
      : i18n.t('Submitted by {name}', { name });
  },
};

/** The status, who did what and when, Edit or an admin's Reopen and Close, its filing and the three numbers. */
export function ShipmentSummary({
  shipment,
  wide,
}: {
  shipment: LocalShipment;
  wide: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const clock = useSiteClock(shipment.siteId);
  const choiceCount = useCustomers().length + useSites().length;
  const nameOf = usePersonName();
  const may = useMay(shipment);
  const { run, running } = useServerActions(shipment);
  const mayAssign =
    may('file') && !may('edit') && !shipment.waiting?.submit && choiceCount > 0;
  const isFiled = !!(shipment.customerId ?? shipment.siteId ?? shipment.dueAt);

  const plates = shipment.containerNo ? '' : transportUnitOf(shipment);
  const kinds = NUMBER_KINDS.map(kind =>
    kind === 'container' && plates ? 'plate' : kind,
  );
  const numberOf = (kind: CellKind): string | null =>
    kind === 'plate' ? plates : shipment[NUMBER_FIELDS[kind]];
  const cellOf = (kind: CellKind): ReactElement => (
    <NumberCell
      key={kind}
      stacked={wide}
      kind={kind}
      value={numberOf(kind)}
      mismatched={mismatchesOf(shipment).some(each => each.kind === kind)}
    />
  );

  const deeds = milestonesOf(shipment).flatMap(
    ({ kind, by, at, doneAt, sentBy }) =>
      by && at
        ? {
            who: DEEDS[kind](nameOf(by), sentBy ? nameOf(sentBy) : ''),
            when: clock.named(describeWorkTime(at, doneAt, clock.timeZone), at),
          }
        : [],
  );
  const closing =
    shipment.closedAt &&
    i18n.t(
      { id: 'Closed {time} [a shipment]', message: 'Closed {time}' },
      { time: clock.format(shipment.closedAt) },
    );
  // A phone has room for the last person and the last time.
  const history = wide
    ? [...deeds.map(({ who, when }) => `${who} · ${when}`), closing]
    : [deeds.at(-1)?.who, closing ?? deeds.at(-1)?.when];

  return (
    <Group>
      <View style={[styles.status, wide && styles.wrapping]}>
        <View style={[styles.across, wide && styles.history]}>
          <StatusBadge shipment={shipment} />
          <Text variant="caption" color="muted" style={styles.fill}>
            {history.filter(Boolean).join('\n')}
          </Text>
          {may('edit') && (
            <View style={styles.edit}>
              <HeaderAction
                icon="pencil-outline"
                label={i18n.t('Edit')}
                onPress={() =>
                  navigation.navigate('EditShipment', {
                    shipmentId: shipment.id,
                  })
                }
              />
            </View>
          )}
        </View>
        {may('close') && !shipment.waiting?.submit && (
          <View style={styles.decisions}>
            <Button
              kind="secondary"
              icon="lock-open-variant-outline"
              label={i18n.t('Reopen')}
              busy={running === 'reopen'}
              onPress={() => void run('reopen')}
              style={styles.decision}
            />
            {/* Closing now would shut out this device's own photos. */}
            <Button
              kind="secondary"
              icon="lock-outline"
              label={i18n.t({ id: 'Close [a shipment]', message: 'Close' })}
              disabled={!!shipment.waiting}
              busy={running === 'close'}
              onPress={() => void run('close')}
              style={styles.decision}
            />
          </View>
        )}
      </View>
      {(isFlagged(shipment) || shipment.corrections.length > 0) && (
        <View style={[styles.status, styles.exceptions]}>
          <ShipmentExceptions shipment={shipment} />
        </View>
      )}
      {(isFiled || mayAssign) && (
        <ShipmentFiling shipment={shipment} mayAssign={mayAssign} wide={wide} />
      )}
      {wide ? (
        <View style={styles.numbers}>
          {kinds.map((kind, index) => (
            <Fragment key={kind}>
              {index > 0 && <Divider style={styles.upright} />}
              {cellOf(kind)}
            </Fragment>
          ))}
        </View>
      ) : (
        // Empty rows would only push the checklist down.
        kinds.filter(numberOf).map(cellOf)
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  status: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.md,
  },
  exceptions: { gap: space.xs },
  across: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  // In a narrow pane the buttons go underneath, rather than break every line.
  history: { flexGrow: 99, flexShrink: 1, flexBasis: size.dialog },
  fill: { flex: 1 },
  edit: { margin: -space.sm, marginLeft: 0 },
  decisions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    gap: space.sm,
  },
  decision: { flexGrow: 1 },
  numbers: { flexDirection: 'row' },
  upright: { width: size.hairline, height: 'auto', marginVertical: space.md },
});
