import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { type Counted, i18n, type Words } from '@stowshot/data';

import { EmptyState, FetchState } from '@app/components/EmptyState';
import {
  type ServerList,
  useHasRole,
  useIsCustomersViewer,
  useLocalShipments,
  useOutage,
  useRecordsLoaded,
} from '@app/data';
import { useWidthClass } from '@app/hooks/useWidthClass';

import type { Filtering } from '../../hooks/useFiltering';
import { useShowsTable } from '../../hooks/useShowsTable';
import { parseFilter } from '../../shipmentFilter';
import { FirstSteps } from './FirstSteps';

const NONE_OF: Record<Counted, Words> = {
  draft: () => i18n.t('No draft shipments'),
  submitted: () => i18n.t('No submitted shipments'),
  closed: () => i18n.t('No closed shipments'),
  late: () => i18n.t('No shipment is late'),
  notStarted: () => i18n.t('No shipment is waiting to start'),
  started: () => i18n.t('No shipment is in progress'),
  flagged: () => i18n.t('No shipments with exceptions'),
};

interface NoShipmentsProps extends Filtering {
  list: ServerList<unknown>;
}

/** Says why the list is empty, and what to do about it. */
export function NoShipments({
  list,
  ...filtering
}: NoShipmentsProps): ReactElement {
  const outage = useOutage();
  const synced = useRecordsLoaded();
  return (
    <FetchState
      {...list}
      loadingLabel={i18n.t('Loading shipments')}
      outage={synced ? null : outage}
      duringOutage={i18n.t(
        'Your shipments will appear once the server can be reached.',
      )}
      // Without the server, what the device holds is the answer.
      problem={outage ? undefined : list.problem}
    >
      <NoneFound {...filtering} />
    </FetchState>
  );
}

function NoneFound({ query, onChange }: Filtering): ReactElement {
  const onDesk = useWidthClass() === 'desk';
  const asTable = useShowsTable();
  const mayCreate = useHasRole('operator');
  const isCustomers = useIsCustomersViewer();
  const hasAny = useLocalShipments().size > 0;
  const { q, status, stage, flagged, siteId, sort, order } = query;

  const [chip, ...otherChips] = [
    status,
    stage,
    flagged && ('flagged' as const),
  ].filter(Boolean);
  const sought = q || query.customerId || query.submittedOn;
  const title =
    chip && otherChips.length === 0 && !sought
      ? NONE_OF[chip]()
      : i18n.t('No shipments match');

  if (siteId && hasAny) {
    return (
      <EmptyState
        icon="magnify"
        title={chip || sought ? title : i18n.t('No shipments here yet')}
        message={i18n.t('Only one site is shown.')}
        action={{
          label: q ? i18n.t('Search all sites') : i18n.t('Show all sites'),
          onPress: () => onChange({ siteId: undefined }),
        }}
      />
    );
  }
  if (chip || sought) {
    return (
      <EmptyState
        icon="magnify"
        title={title}
        message={
          q &&
          i18n.t(
            'Try a part of the reference, or of the container, booking or seal number.',
          )
        }
        action={{
          label: i18n.t('Show all shipments'),
          onPress: () => onChange({ ...parseFilter(), sort, order }),
        }}
      />
    );
  }
  return mayCreate ? (
    <View style={styles.together}>
      <EmptyState
        icon="truck-outline"
        title={i18n.t('No shipments yet — create one')}
        message={i18n.t(
          'A shipment holds the photos and numbers of one container, step by step.',
        )}
      />
      {(!onDesk || asTable) && <FirstSteps />}
    </View>
  ) : (
    <EmptyState
      icon="truck-outline"
      title={i18n.t('No shipments yet')}
      message={
        isCustomers
          ? i18n.t(
              'Your shipments appear here once they have been photographed and submitted.',
            )
          : i18n.t('They appear here as soon as an operator creates them.')
      }
    />
  );
}

const styles = StyleSheet.create({ together: { marginVertical: 'auto' } });
