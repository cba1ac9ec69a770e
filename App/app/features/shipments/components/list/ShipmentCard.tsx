import { View } from 'react-native';
import type { ReactElement } from 'react';

import {
  dayInZone,
  describeFlags,
  everyNumberOf,
  formatInZone,
  i18n,
  isAtStage,
  isFlagged,
  isFoundIn,
  type Shipment,
  transportUnitOf,
} from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { InlineMessage } from '@app/components/InlineMessage';
import { NumberText } from '@app/components/NumberText';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import {
  type LocalShipment,
  type SiteClock,
  useCustomer,
  useIsCustomersViewer,
  useMasterName,
  useNow,
  useShipmentSteps,
  useSite,
  useSiteClock,
} from '@app/data';
import { FlagLine } from '@app/features/photos/components/FlagLine';
import { memo } from '@app/language';
import { makeStyles, radius, size, space } from '@app/theme';

import { describeWaiting } from '../../describeWaiting';
import { shortDue } from '../../listTimes';
import { StatusBadge } from '../StatusBadge';
import { StepProgress } from '../StepProgress';
import { PhotoStrip } from './PhotoStrip';

interface ShipmentCardProps {
  shipment: LocalShipment;
  query: string;
  selected: boolean;
  /** Undefined unless shipments are being ticked. */
  ticked: boolean | undefined;
  onPress: (shipmentId: string) => void;
}

/** Why a search found this shipment, when nothing else on its card would say. */
function hiddenMatch(shipment: Shipment, query: string): string | undefined {
  const matches = (text: string | null): boolean => isFoundIn([text], query);
  if (matches(shipment.reference) || matches(transportUnitOf(shipment)))
    return undefined;
  const { bookingNo, sealNo } = shipment;
  if (bookingNo && matches(bookingNo))
    return i18n.t('Booking {bookingNo}', { bookingNo });
  if (sealNo && matches(sealNo)) return i18n.t('Seal {sealNo}', { sealNo });
  const tagged = everyNumberOf(shipment).find(matches);
  return tagged
    ? i18n.t(
        {
          id: 'Tagged {number} [a photo has this tag]',
          message: 'Tagged {number}',
        },
        { number: tagged },
      )
    : undefined;
}

function shortTime(instant: string, clock: SiteClock): string {
  return dayInZone(instant, clock.timeZone) === clock.today()
    ? i18n.t('Today {time}', { time: clock.format(instant, 'clock') })
    : formatInZone(instant, clock.timeZone, 'day');
}

function Due({ shipment }: { shipment: Shipment }): ReactElement | null {
  const { dueAt, siteId } = shipment;
  const clock = useSiteClock(siteId);
  const now = useNow(!!dueAt);
  if (!dueAt) return null;
  const due = clock.named(shortDue(dueAt, clock.timeZone, now()), dueAt);
  const isLate = isAtStage(shipment, 'late', now());
  return (
    <InlineMessage
      silent
      tone={isLate ? 'wrong' : 'muted'}
      icon={isLate ? 'clock-alert-outline' : 'clock-outline'}
      message={
        isLate
          ? i18n.t('Late. Due: {time}', { time: due })
          : i18n.t('Due: {time}', { time: due })
      }
    />
  );
}

export const ShipmentCard = memo(function ShipmentCard({
  shipment,
  query,
  selected,
  ticked,
  onPress,
}: ShipmentCardProps): ReactElement {
  const styles = useStyles();
  const clock = useSiteClock(shipment.siteId);
  const customer = useCustomer(shipment.customerId);
  const site = useSite(shipment.siteId);
  const isCustomers = useIsCustomersViewer();
  const steps = useShipmentSteps(shipment);
  const masterName = useMasterName()(shipment.masterId);
  const unit = transportUnitOf(shipment);
  const match = hiddenMatch(shipment, query);
  const waiting = describeWaiting(shipment);
  const filedUnder = [!isCustomers && customer?.name, site?.name, masterName]
    .filter(Boolean)
    .join(' · ');

  return (
    <Touchable
      aria-current={selected}
      accessibilityState={{ selected }}
      {...(ticked !== undefined && {
        role: 'checkbox',
        'aria-checked': ticked,
      })}
      onPress={() => onPress(shipment.id)}
      style={[styles.card, (ticked ?? selected) && styles.selected]}
    >
      <View style={styles.top}>
        {ticked !== undefined && (
          <Icon
            name={ticked ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={ticked ? 'accent' : 'border'}
          />
        )}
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
              {i18n.t('No container number')}
            </Text>
          )}
        </View>
        <StatusBadge shipment={shipment} />
      </View>
      {!!filedUnder && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={2}
          style={styles.filedUnder}
        >
          {filedUnder}
        </Text>
      )}
      {shipment.status === 'draft' && <Due shipment={shipment} />}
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
          {i18n.t('{count, plural, one {# photo} other {# photos}}', {
            count: shipment.photoCount,
          })}{' '}
          · {shortTime(shipment.updatedAt, clock)}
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
  filedUnder: { marginTop: -space.sm },
  facts: {
    marginTop: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
}));
