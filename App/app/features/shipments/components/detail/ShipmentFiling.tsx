import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { i18n, isAtStage } from '@stowshot/data';

import { Badge } from '@app/components/Badge';
import { HeaderAction } from '@app/components/Screen';
import { Text } from '@app/components/Text';
import {
  type LocalShipment,
  useCustomer,
  useNow,
  useSite,
  useSiteClock,
} from '@app/data';
import { size, space } from '@app/theme';

import { FilingSheet } from '../FilingSheet';

function Fact({
  label,
  value,
  badge,
}: {
  label: string;
  value: string;
  badge?: ReactNode;
}): ReactElement {
  return (
    <View style={styles.fact}>
      <Text variant="callout" color="muted">
        {label}
      </Text>
      <View style={styles.value}>
        {badge}
        <Text selectable variant="callout" style={styles.words}>
          {value}
        </Text>
      </View>
    </View>
  );
}

interface ShipmentFilingProps {
  shipment: LocalShipment;
  /** An admin may, once Edit is gone. */
  mayAssign: boolean;
  /** The facts stand side by side. Otherwise each has a line, and ends where the numbers under it do. */
  wide: boolean;
}

/** Whose a shipment is, where it is worked and by when. */
export function ShipmentFiling({
  shipment,
  mayAssign,
  wide,
}: ShipmentFilingProps): ReactElement {
  const { dueAt } = shipment;
  const customer = useCustomer(shipment.customerId);
  const site = useSite(shipment.siteId);
  const clock = useSiteClock(shipment.siteId);
  const now = useNow(!!dueAt && shipment.status === 'draft');
  const [assigning, setAssigning] = useState(false);

  return (
    <View style={[styles.row, !mayAssign && styles.gutter]}>
      <View style={[styles.facts, wide && styles.across]}>
        {customer && <Fact label={i18n.t('Customer')} value={customer.name} />}
        {site && (
          <Fact
            label={i18n.t({
              id: 'Site [where cargo is loaded]',
              message: 'Site',
            })}
            value={site.name}
          />
        )}
        {mayAssign && !customer && !site && (
          <Text variant="callout" color="muted">
            {i18n.t('Not assigned')}
          </Text>
        )}
        {!!dueAt && (
          <Fact
            label={i18n.t({ id: 'Due [when a job is due]', message: 'Due' })}
            value={clock.format(dueAt, 'weekdayMoment')}
            badge={
              isAtStage(shipment, 'late', now()) && (
                <Badge
                  tone="wrong"
                  icon="clock-alert-outline"
                  label={i18n.t({ id: 'Late [a job]', message: 'Late' })}
                />
              )
            }
          />
        )}
      </View>
      {mayAssign && (
        <HeaderAction
          icon="folder-move-outline"
          label={i18n.t({
            id: 'Assign [to a customer or site]',
            message: 'Assign',
          })}
          onPress={() => setAssigning(true)}
        />
      )}
      {assigning && (
        <FilingSheet
          shipments={[shipment]}
          onClose={() => setAssigning(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    paddingLeft: space.lg,
    paddingRight: space.xs,
  },
  gutter: { paddingRight: space.xs + size.touch },
  facts: {
    flex: 1,
    rowGap: space.sm,
    paddingVertical: space.md,
  },
  across: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xl,
  },
  fact: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.sm,
  },
  words: { flexShrink: 1, textAlign: 'right' },
});
