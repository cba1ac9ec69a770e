import { type ReactElement, useState, useTransition } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  type Filing,
  FILING_FIELDS,
  i18n,
  type Shipment,
} from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Group } from '@app/components/Group';
import { InlineMessage } from '@app/components/InlineMessage';
import { notify } from '@app/components/Notice';
import { Row } from '@app/components/Row';
import { Sheet } from '@app/components/Sheet';
import { Text } from '@app/components/Text';
import { useBackend, useCustomers, useOutage, useSites } from '@app/data';
import {
  CustomerSheet,
  SiteSheet,
} from '@app/features/directory/components/DirectorySheet';
import { space } from '@app/theme';
import { problemOf } from '@app/utils/problemOf';

import { filingEffects } from '../filingEffects';

const SHEETS = { customerId: CustomerSheet, siteId: SiteSheet };

interface FilingSheetProps {
  shipments: readonly Shipment[];
  onFiled?: () => void;
  onClose: () => void;
}

/** Lets an admin set the customer and the site of shipments in any status. What is not chosen stays as it is. */
export function FilingSheet({
  shipments,
  onFiled,
  onClose,
}: FilingSheetProps): ReactElement {
  const backend = useBackend();
  const outage = useOutage();
  const choices = { customers: useCustomers(), sites: useSites() };
  const [wanted, setWanted] = useState<Filing>({});
  const [choosing, setChoosing] = useState<keyof Filing>();
  const [refusal, setRefusal] = useState<string>();
  const [busy, start] = useTransition();
  const count = shipments.length;

  /** Undefined while the shipments differ. */
  function valueOf(field: keyof Filing): string | null | undefined {
    if (field in wanted) return wanted[field];
    const [first, ...others] = new Set(
      shipments.map(each => each[field] ?? null),
    );
    return others.length > 0 ? undefined : first;
  }

  async function file(): Promise<void> {
    const ids = shipments.map(({ id }) => id);
    await backend.call('fileShipments', { ids, ...wanted });
    notify(
      count === 1
        ? i18n.t('Shipment assigned')
        : i18n.t(
            '{count, plural, one {# shipment} other {# shipments}} assigned',
            { count },
          ),
    );
    onClose();
    onFiled?.();
  }

  // In this sheet's place, since one modal must not hold another.
  if (choosing) {
    const Choices = SHEETS[choosing];
    return (
      <Choices
        value={valueOf(choosing)}
        onChoose={id => {
          setWanted({ ...wanted, [choosing]: id });
          setRefusal(undefined);
        }}
        onClose={() => setChoosing(undefined)}
      />
    );
  }

  const { customerId, siteId } = wanted;
  const effects = filingEffects(shipments, {
    customer:
      customerId === null
        ? null
        : choices.customers.find(({ id }) => id === customerId),
    site:
      siteId === null ? null : choices.sites.find(({ id }) => id === siteId),
  });
  return (
    <Sheet
      visible
      title={
        count === 1
          ? i18n.t(
              {
                id: 'Assign {reference} [to a customer or site]',
                message: 'Assign {reference}',
              },
              { reference: shipments[0]?.reference ?? '' },
            )
          : i18n.t(
              'Assign {count, plural, one {# shipment} other {# shipments}}',
              { count },
            )
      }
      onClose={onClose}
      footer={
        <>
          {outage ? (
            <InlineMessage
              tone="waiting"
              message={i18n.t('Assigning needs a connection to the server.')}
            />
          ) : (
            !!refusal && <InlineMessage tone="wrong" message={refusal} />
          )}
          <Button
            large
            label={i18n.t({
              id: 'Assign [to a customer or site]',
              message: 'Assign',
            })}
            disabled={!!outage || effects.length === 0}
            busy={busy}
            onPress={() =>
              start(() =>
                file().catch((error: unknown) =>
                  setRefusal(problemOf(error).detail),
                ),
              )
            }
          />
        </>
      }
    >
      <Group style={styles.rows}>
        {FILING_FIELDS.map(({ field, label, among }) => {
          const value = valueOf(field);
          const name = choices[among].find(({ id }) => id === value)?.name;
          return (
            choices[among].length > 0 && (
              <Row
                key={field}
                label={label()}
                value={
                  name ??
                  (value === null
                    ? i18n.t('None')
                    : i18n.t('Leave as they are'))
                }
                onPress={() => setChoosing(field)}
              />
            )
          );
        })}
      </Group>
      <View style={styles.effects}>
        {effects.map(effect => (
          <Text key={effect} variant="callout" color="muted">
            {effect}
          </Text>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginBottom: space.md },
  effects: {
    marginHorizontal: space.xxl,
    marginBottom: space.sm,
    gap: space.sm,
  },
});
