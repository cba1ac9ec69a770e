import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  countOf,
  dayInZone,
  describeFlags,
  everyNumberOf,
  formatInZone,
  isFlagged,
  isFoundIn,
  type Shipment,
  transportUnitOf,
} from '@stowshot/data';

import { InlineMessage } from '@app/components/InlineMessage';
import { NumberText } from '@app/components/NumberText';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import {
  type LocalShipment,
  useMasterName,
  useShipmentSteps,
  useTimeZone,
  useToday,
} from '@app/data';
import { FlagLine } from '@app/features/photos/components/FlagLine';
import { makeStyles, radius, size, space } from '@app/theme';

import { describeWaiting } from '../../describeWaiting';
import { StatusBadge } from '../StatusBadge';
import { StepProgress } from '../StepProgress';
import { PhotoStrip } from './PhotoStrip';

interface ShipmentCardProps {
  shipment: LocalShipment;
  query: string;
  selected: boolean;
  onOpen: (shipmentId: string) => void;
}

/** Why a search found this shipment, when nothing else on its card would say. */
function hiddenMatch(shipment: Shipment, query: string): string | undefined {
  const matches = (text: string | null): boolean => isFoundIn([text], query);
  if (matches(shipment.reference) || matches(transportUnitOf(shipment)))
    return undefined;
  if (matches(shipment.bookingNo)) return `Booking ${shipment.bookingNo}`;
  if (matches(shipment.sealNo)) return `Seal ${shipment.sealNo}`;
  const tagged = everyNumberOf(shipment).find(matches);
  return tagged ? `Tagged ${tagged}` : undefined;
}

function shortTime(instant: string, timeZone: string, today: string): string {
  return formatInZone(
    instant,
    timeZone,
    dayInZone(instant, timeZone) === today ? '[Today] HH:mm' : 'D MMM YYYY',
  );
}

export const ShipmentCard = memo(function ShipmentCard({
  shipment,
  query,
  selected,
  onOpen,
}: ShipmentCardProps): ReactElement {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const today = useToday();
  const steps = useShipmentSteps(shipment);
  const masterName = useMasterName()(shipment.masterId);
  const unit = transportUnitOf(shipment);
  const match = hiddenMatch(shipment, query);
  const waiting = describeWaiting(shipment);

  return (
    <Touchable
      aria-current={selected}
      accessibilityState={{ selected }}
      onPress={() => onOpen(shipment.id)}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={styles.top}>
        <View style={styles.names}>
          <Text variant="heading" numberOfLines={2}>
            {shipment.reference}
          </Text>
          {unit ? (
            <NumberText
              kind={shipment.containerNo ? 'container' : 'plate'}
              value={unit}
              numberOfLines={2}
              variant="callout"
            />
          ) : (
            <Text variant="callout" color="muted">
              No container number
            </Text>
          )}
          {!!masterName && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {masterName}
            </Text>
          )}
        </View>
        <StatusBadge shipment={shipment} />
      </View>
      {!!match && (
        <InlineMessage tone="accent" icon="magnify" message={match} />
      )}
      {shipment.photoCount > 0 && (
        <PhotoStrip
          coverPhotoIds={shipment.coverPhotoIds}
          photoCount={shipment.photoCount}
        />
      )}
      {isFlagged(shipment) && <FlagLine small text={describeFlags(shipment)} />}
      {waiting && <InlineMessage {...waiting} />}
      <View style={styles.facts}>
        <StepProgress shipment={shipment} steps={steps} />
        <Text variant="caption" color="muted">
          {countOf(shipment.photoCount, 'photo')} ·{' '}
          {shortTime(shipment.updatedAt, timeZone, today)}
        </Text>
      </View>
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexGrow: 1,
    gap: space.sm + space.xxs,
    paddingHorizontal: space.lg - size.ring,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: size.ring,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.sm,
  },
  names: { flex: 1, gap: space.xxs },
  facts: {
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
