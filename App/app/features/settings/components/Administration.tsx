import { type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { type IconName, IconTile } from '@app/components/Icon';
import { Row } from '@app/components/Row';
import {
  useCustomers,
  useMastersInUse,
  useMasterSteps,
  useOrganisation,
  useRecordsLoaded,
  useSites,
  useTemplates,
} from '@app/data';

import { describeYears } from '../describeKeeping';

export type AdminPageName =
  | 'OrganisationSettings'
  | 'Users'
  | 'Master'
  | 'QrSplit'
  | 'Templates'
  | 'Customers'
  | 'Sites'
  | 'SharedDevices'
  | 'OtherSystems'
  | 'Keeping'
  | 'DeletedShipments';

export interface PageLink {
  selected: boolean;
  onPress: () => void;
}

interface Entry {
  screen: AdminPageName;
  icon: IconName;
  label: string;
  detail?: string;
  value?: string;
}

/** An admin's rows. Those that a small firm can do without stay folded until it has a customer or a site. */
export function Administration({
  linkTo,
}: {
  linkTo: (screen: AdminPageName) => PageLink;
}): ReactElement {
  const organisation = useOrganisation();
  const loaded = useRecordsLoaded();
  const masters = useMastersInUse();
  const steps = useMasterSteps();
  const templates = useTemplates();
  const customers = useCustomers();
  const sites = useSites();
  const masterSize =
    masters.length > 1
      ? i18n.t('{count, plural, one {# master} other {# masters}}', {
          count: masters.length,
        })
      : i18n.t('{count, plural, one {# step} other {# steps}}', {
          count: steps.length,
        });
  function sizeOf({ length }: unknown[]): string {
    if (!loaded) return '';
    return length > 0 ? i18n.number(length) : i18n.t('None');
  }

  const basics: Entry[] = [
    {
      screen: 'OrganisationSettings',
      icon: 'domain',
      label: i18n.t('Organisation'),
      detail: organisation?.name,
    },
    {
      screen: 'Users',
      icon: 'account-multiple-outline',
      label: i18n.t('Users'),
    },
    {
      screen: 'Master',
      icon: 'format-list-checks',
      label: i18n.t('Step/Tag Master'),
      value: loaded ? masterSize : '',
    },
    {
      screen: 'QrSplit',
      icon: 'qrcode',
      label: i18n.t('QR split length'),
      value: organisation?.qrSplitLength.toString(),
    },
    {
      screen: 'Templates',
      icon: 'file-document-outline',
      label: i18n.t('Report templates'),
      value: sizeOf(templates),
    },
  ];
  const extras: Entry[] = [
    {
      screen: 'Customers',
      icon: 'briefcase-outline',
      label: i18n.t('Customers'),
      value: sizeOf(customers.filter(({ archived }) => !archived)),
    },
    {
      screen: 'Sites',
      icon: 'warehouse',
      label: i18n.t('Sites'),
      value: sizeOf(sites.filter(({ archived }) => !archived)),
    },
    {
      screen: 'SharedDevices',
      icon: 'cellphone',
      label: i18n.t('Shared devices'),
    },
    {
      screen: 'OtherSystems',
      icon: 'power-plug-outline',
      label: i18n.t('Other systems'),
    },
    {
      screen: 'Keeping',
      icon: 'database-outline',
      label: i18n.t('Keeping data'),
      value: organisation ? describeYears(organisation.keepYears) : '',
    },
    {
      screen: 'DeletedShipments',
      icon: 'trash-can-outline',
      label: i18n.t('Deleted shipments'),
    },
  ];
  const isSmall = customers.length + sites.length === 0;
  const [unfolded, setUnfolded] = useState(
    extras.some(({ screen }) => linkTo(screen).selected),
  );
  const folded = isSmall && !unfolded;

  const rowOf = ({ screen, icon, ...words }: Entry): ReactElement => (
    <Row
      key={screen}
      leading={<IconTile name={icon} />}
      {...words}
      {...linkTo(screen)}
    />
  );

  return (
    <>
      <Group label={i18n.t('Administration')}>{basics.map(rowOf)}</Group>
      <Group
        footer={
          folded ? extras.map(({ label }) => label).join(' · ') : undefined
        }
      >
        {isSmall && (
          <Row
            leading={<IconTile name="dots-horizontal" />}
            label={i18n.t('More settings')}
            expanded={unfolded}
            onPress={() => setUnfolded(!unfolded)}
          />
        )}
        {!folded && extras.map(rowOf)}
      </Group>
    </>
  );
}
