import {
  i18n,
  type Shipment,
  type ShipmentSort,
  transportUnitOf,
} from '@stowshot/data';

import { type Column, fittingColumns } from '@app/components/Table';
import {
  type LocalShipment,
  useAllMasters,
  useCustomers,
  useIsCustomersViewer,
  useLocalShipments,
  useNow,
  useSiteClocks,
  useSites,
} from '@app/data';
import { useWorded } from '@app/language';

import { StatusBadge } from '../components/StatusBadge';
import {
  DueCell,
  ExceptionsCell,
  NumberCell,
  ReferenceCell,
  Words,
} from '../components/table/cells';
import { shortAge } from '../listTimes';

type ShipmentColumn = Column<LocalShipment, ShipmentSort>;

/** A narrow table keeps the reference, the column that it is sorted by, and then as many of these as fit. */
const MOST_TELLING: ShipmentSort[] = [
  'status',
  'exceptions',
  'containerNo',
  'dueAt',
  'customer',
  'photoCount',
  'updatedAt',
  'site',
  'bookingNo',
  'master',
  'sealNo',
];

function nameIn(
  entries: readonly { id: string; name: string }[],
  field: 'customerId' | 'siteId' | 'masterId',
): ShipmentColumn['render'] {
  const names = new Map(entries.map(({ id, name }) => [id, name]));
  return shipment => <Words>{names.get(shipment[field] ?? '')}</Words>;
}

/** The columns that this organisation uses, as far as they fit. */
export function useShipmentColumns(
  listed: readonly Shipment[],
  sort: ShipmentSort | undefined,
  width: number,
): ShipmentColumn[] {
  const now = useNow(true);
  const clockAt = useSiteClocks();
  const customers = useCustomers();
  const sites = useSites();
  const masters = useAllMasters();
  const isCustomers = useIsCustomersViewer();
  const known = [...useLocalShipments().values(), ...listed];

  const inUse: Partial<Record<ShipmentSort, boolean>> = {
    bookingNo: known.some(({ bookingNo }) => bookingNo),
    sealNo: known.some(({ sealNo }) => sealNo),
    customer: customers.length > 0 && !isCustomers,
    site: sites.length > 0,
    master: known.some(({ masterId }) => masterId !== known[0]?.masterId),
    dueAt: known.some(({ dueAt }) => dueAt),
  };
  // As text, so that the columns, and with them every row, stay the same while shipments change.
  const unused = MOST_TELLING.filter(key => inUse[key] === false).join();

  return useWorded(() => {
    const all: ShipmentColumn[] = [
      {
        key: 'reference',
        label: i18n.t('Reference'),
        width: 132,
        grows: true,
        render: shipment => <ReferenceCell shipment={shipment} />,
      },
      {
        key: 'containerNo',
        label: i18n.t('Container'),
        width: 116,
        render: shipment => (
          <NumberCell
            kind={shipment.containerNo ? 'container' : 'plate'}
            value={transportUnitOf(shipment)}
          />
        ),
      },
      {
        key: 'bookingNo',
        label: i18n.t({ id: 'Booking [noun]', message: 'Booking' }),
        width: 96,
        render: ({ bookingNo }) => <NumberCell value={bookingNo} />,
      },
      {
        key: 'sealNo',
        label: i18n.t({ id: 'Seal [its number]', message: 'Seal' }),
        width: 110,
        render: ({ sealNo }) => <NumberCell value={sealNo} />,
      },
      {
        key: 'status',
        label: i18n.t('Status'),
        width: 120,
        render: shipment => <StatusBadge plain shipment={shipment} />,
      },
      {
        key: 'customer',
        label: i18n.t('Customer'),
        width: 116,
        grows: true,
        render: nameIn(customers, 'customerId'),
      },
      {
        key: 'site',
        label: i18n.t({ id: 'Site [where cargo is loaded]', message: 'Site' }),
        width: 84,
        render: nameIn(sites, 'siteId'),
      },
      {
        key: 'master',
        label: i18n.t('Kind of job'),
        width: 126,
        render: nameIn(masters, 'masterId'),
      },
      {
        key: 'dueAt',
        label: i18n.t({ id: 'Due [when a job is due]', message: 'Due' }),
        width: 116,
        render: shipment => <DueCell shipment={shipment} now={now()} />,
      },
      {
        key: 'photoCount',
        label: i18n.t('Photos'),
        icon: 'camera-outline',
        width: 74,
        numeric: true,
        render: ({ photoCount }) => (
          <Words color={photoCount > 0 ? 'text' : 'muted'}>{photoCount}</Words>
        ),
      },
      {
        key: 'exceptions',
        label: i18n.t('Exceptions'),
        icon: 'flag-outline',
        width: 96,
        numeric: true,
        render: shipment => <ExceptionsCell shipment={shipment} />,
      },
      {
        key: 'updatedAt',
        label: i18n.t('Last change'),
        width: 104,
        render: ({ updatedAt, siteId }) => (
          <Words color="muted">
            {shortAge(updatedAt, clockAt(siteId).timeZone, now())}
          </Words>
        ),
      },
    ];
    return fittingColumns(
      all.filter(({ key }) => key === sort || !unused.split(',').includes(key)),
      ['reference', sort ?? 'reference', ...MOST_TELLING],
      width,
    );
  }, [customers, sites, masters, now, clockAt, unused, sort, width]);
}
