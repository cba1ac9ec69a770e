import { type ReactElement, useState } from 'react';

import { countOf } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Chip, ChipRow } from '@app/components/Chip';
import { useConfirm } from '@app/components/Confirm';
import { EmptyState, FetchState } from '@app/components/EmptyState';
import { Group } from '@app/components/Group';
import { notify, notifyOfError } from '@app/components/Notice';
import { Screen } from '@app/components/Screen';
import {
  useBackend,
  useLocalShipments,
  useOnline,
  useOutage,
  useToday,
} from '@app/data';
import type { ScreenProps } from '@app/navigation/routes';
import { formatDay } from '@app/utils/days';

import { CLOSING_QUESTION } from '../closingQuestion';
import { ShipmentTick } from '../components/ShipmentTick';
import { useSubmittedDay } from '../hooks/useSubmittedDay';

export function CloseDayScreen({
  navigation,
}: ScreenProps<'CloseDay'>): ReactElement {
  const backend = useBackend();
  const confirm = useConfirm();
  const online = useOnline();
  const outage = useOutage();
  const local = useLocalShipments();
  const today = useToday();
  const { days, day, chooseDay, list } = useSubmittedDay();
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  const [closing, setClosing] = useState(false);

  // Closing now would shut out this device's own photos.
  const isWaiting = (id: string): boolean => !!local.get(id)?.waiting;
  const shown = online ? list.items : [];
  const ids = shown
    .map(({ id }) => id)
    .filter(id => !unticked[id] && !isWaiting(id));
  const counted = countOf(ids.length, 'shipment');

  async function close(): Promise<void> {
    const sure = await confirm({
      title: `Close ${counted}?`,
      ...CLOSING_QUESTION,
    });
    if (!sure) return;
    setClosing(true);
    try {
      await backend.call('closeShipments', { ids });
      notify(`${counted} closed`);
      if (!list.hasMore) return navigation.goBack();
    } catch (error) {
      notifyOfError(error);
    }
    await list.refresh();
    setClosing(false);
  }

  return (
    <Screen
      title="Close a day"
      onRefresh={list.refresh}
      toolbar={
        online &&
        days.length > 0 && (
          <ChipRow label="Day of submission" role="radiogroup">
            {days.map(each => (
              <Chip
                key={each}
                role="radio"
                label={each === today ? 'Today' : formatDay(each, 'ddd D MMM')}
                selected={each === day}
                onPress={() => chooseDay(each)}
              />
            ))}
          </ChipRow>
        )
      }
      footer={
        shown.length > 0 && (
          <Button
            large
            icon="lock-outline"
            label={`Close ${counted}`}
            disabled={ids.length === 0}
            busy={closing}
            onPress={() => void close()}
          />
        )
      }
    >
      {shown.length === 0 ? (
        <FetchState
          {...list}
          loadingLabel="Loading shipments"
          outage={outage}
          duringOutage="Shipments can be closed once the server can be reached."
        >
          <EmptyState
            icon="lock-outline"
            title="Nothing to close"
            message="Shipments appear here once they have been submitted."
          />
        </FetchState>
      ) : (
        <Group
          label={`${list.hasMore ? 'The last ' : ''}${shown.length} submitted`}
          footer="Only the ticked ones are closed. Untick any that may still need a photo or a correction."
        >
          {shown.map(shipment => (
            <ShipmentTick
              key={shipment.id}
              shipment={shipment}
              ticked={ids.includes(shipment.id)}
              waiting={isWaiting(shipment.id)}
              onToggle={() =>
                setUnticked(was => ({
                  ...was,
                  [shipment.id]: !was[shipment.id],
                }))
              }
            />
          ))}
        </Group>
      )}
    </Screen>
  );
}
