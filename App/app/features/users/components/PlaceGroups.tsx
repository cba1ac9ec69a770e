import type { ReactElement } from 'react';

import { i18n, type Place, type User } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useCustomer, useCustomers, useSite, useSites } from '@app/data';
import {
  CustomerSheet,
  SiteSheet,
} from '@app/features/directory/components/DirectorySheet';
import { hasChoice } from '@app/features/directory/hasChoice';

export const aboutWorkersHome = (): string =>
  i18n.t(
    'They can work on every shared device. On one without a site, their new shipments start at their home site.',
  );

interface PlaceGroupsProps {
  person: Partial<User> & Pick<User, 'role'>;
  onOpen: (field: keyof Place) => void;
}

/** A person's customer and home site, where there are any. The rows may stand in a sheet, so `PlaceSheet` is apart. */
export function PlaceGroups({
  person: { role, email, customerId, homeSiteId },
  onOpen,
}: PlaceGroupsProps): ReactElement {
  const customer = useCustomer(customerId);
  const site = useSite(homeSiteId);
  const offersCustomer =
    hasChoice(useCustomers(), customerId) && role === 'viewer';
  const offersSite = hasChoice(useSites(), homeSiteId) && !customerId;
  return (
    <>
      {offersCustomer && (
        <Group
          footer={
            customer
              ? i18n.t(
                  'They see only this customer’s submitted and closed shipments.',
                )
              : i18n.t(
                  'A viewer without a customer sees everything, including every customer’s shipments.',
                )
          }
        >
          <Row
            label={i18n.t('Customer')}
            value={customer?.name ?? i18n.t('None')}
            onPress={() => onOpen('customerId')}
          />
        </Group>
      )}
      {offersSite && (
        <Group
          footer={
            email === ''
              ? aboutWorkersHome()
              : i18n.t(
                  'Their list opens there, and their new shipments start there. They can still see every site.',
                )
          }
        >
          <Row
            label={i18n.t('Home site')}
            value={site?.name ?? i18n.t('None')}
            onPress={() => onOpen('homeSiteId')}
          />
        </Group>
      )}
    </>
  );
}

interface PlaceSheetProps {
  field: keyof Place;
  person: Partial<Place>;
  onChoose: (id: string | null) => void;
  onClose: () => void;
}

export function PlaceSheet({
  field,
  person,
  ...sheet
}: PlaceSheetProps): ReactElement {
  const value = person[field] ?? null;
  return field === 'customerId' ? (
    <CustomerSheet value={value} {...sheet} />
  ) : (
    <SiteSheet title={i18n.t('Home site')} value={value} {...sheet} />
  );
}
