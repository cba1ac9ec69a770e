import { type ReactElement, useState } from 'react';

import { type HistoryEntry, LIMITS } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { Screen } from '@app/components/Screen';
import { useServerList } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { EraseSheet } from '@app/features/shipments/components/EraseSheet';
import { useSettled } from '@app/hooks/useSettled';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';

import { EndingRow } from '../components/EndingRow';
import { HistoryList } from '../components/HistoryList';

const NONE = {
  icon: 'trash-can-outline',
  title: 'No shipment has been deleted',
  message: 'If one ever is, you can see here who deleted it and when.',
} as const;

const NO_MATCH = {
  icon: 'magnify',
  title: 'No deleted shipments match',
  message: 'Try a part of the reference, or of one of its numbers.',
} as const;

export function DeletedShipmentsScreen({
  navigation,
}: ScreenProps<'DeletedShipments'>): ReactElement {
  const [typed, setTyped] = useState('');
  const q = useSettled(typed);
  const list = useServerList('listDeletedShipments', { q });
  const onDesk = useWidthClass() === 'desk';
  const [erasing, setErasing] = useState<HistoryEntry>();

  return (
    <SettingsPage screen="DeletedShipments">
      <Screen
        title="Deleted shipments"
        back={!onDesk}
        search={{
          label: 'Search deleted shipments',
          placeholder: 'Reference, container, booking or seal',
          maxLength: LIMITS.searchLength,
          value: typed,
          onChange: setTyped,
        }}
        onRefresh={list.refresh}
      >
        <HistoryList
          list={list}
          renderRow={entry => (
            <EndingRow
              key={entry.id}
              entry={entry}
              onErase={() => setErasing(entry)}
              onOpen={() =>
                navigation.navigate('ShipmentHistory', {
                  shipmentId: entry.shipmentId,
                })
              }
            />
          )}
          empty={<EmptyState {...(q ? NO_MATCH : NONE)} />}
        />
      </Screen>
      {erasing && (
        <EraseSheet
          shipmentId={erasing.shipmentId}
          reference={erasing.subject ?? ''}
          onClose={() => setErasing(undefined)}
        />
      )}
    </SettingsPage>
  );
}
