import { type ReactElement, useState } from 'react';

import { type HistoryEntry, i18n, LIMITS, type Stakes } from '@stowshot/data';

import { EmptyState } from '@app/components/EmptyState';
import { notifyOfError } from '@app/components/Notice';
import { Screen } from '@app/components/Screen';
import { useBackend, useServerList } from '@app/data';
import { SettingsPage } from '@app/features/settings/components/SettingsPage';
import { EraseSheet } from '@app/features/shipments/components/EraseSheet';
import { useSettled } from '@app/hooks/useSettled';
import { useWidthClass } from '@app/hooks/useWidthClass';
import type { ScreenProps } from '@app/navigation/routes';

import { EndingRow } from '../components/EndingRow';
import { HistoryList } from '../components/HistoryList';

function NoneDeleted({ searching }: { searching: boolean }): ReactElement {
  return searching ? (
    <EmptyState
      icon="magnify"
      title={i18n.t('No deleted shipments match')}
      message={i18n.t('Try a part of the reference, or of one of its numbers.')}
    />
  ) : (
    <EmptyState
      icon="trash-can-outline"
      title={i18n.t('No shipment has been deleted')}
      message={i18n.t(
        'If one ever is, you can see here who deleted it and when.',
      )}
    />
  );
}

export function DeletedShipmentsScreen({
  navigation,
}: ScreenProps<'DeletedShipments'>): ReactElement {
  const [typed, setTyped] = useState('');
  const q = useSettled(typed);
  const list = useServerList('listDeletedShipments', { q });
  const onDesk = useWidthClass() === 'desk';
  const backend = useBackend();
  const [erasing, setErasing] = useState<HistoryEntry & { stakes: Stakes }>();

  async function askToErase(entry: HistoryEntry): Promise<void> {
    const stakes = await backend.call('getStakes', { id: entry.shipmentId });
    setErasing({ ...entry, stakes });
  }

  return (
    <SettingsPage screen="DeletedShipments">
      <Screen
        title={i18n.t('Deleted shipments')}
        back={!onDesk}
        search={{
          label: i18n.t('Search deleted shipments'),
          placeholder: i18n.t('Reference, container, booking or seal'),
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
              onErase={() => void askToErase(entry).catch(notifyOfError)}
              onOpen={() =>
                navigation.navigate('ShipmentHistory', {
                  shipmentId: entry.shipmentId,
                })
              }
            />
          )}
          empty={<NoneDeleted searching={!!q} />}
        />
      </Screen>
      {erasing && (
        <EraseSheet
          shipmentId={erasing.shipmentId}
          reference={erasing.subject ?? ''}
          stakes={erasing.stakes}
          isDeleted
          onClose={() => setErasing(undefined)}
        />
      )}
    </SettingsPage>
  );
}
