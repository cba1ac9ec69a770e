import type { ReactElement } from 'react';

import type { Place, User } from '@stowshot/data';

import { Group } from '@app/components/Group';
import { Row } from '@app/components/Row';
import { useCustomer, useCustomers, useSite, useSites } from '@app/data';
import {
  CustomerSheet,
  SiteSheet,
} from '@app/features/directory/components/DirectorySheet';
import { hasChoice } from '@app/features/directory/hasChoice';

export const ABOUT_WORKERS_HOME =
  'They can work on every shared device. On one without a site, their new shipments start at their home site.';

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
              ? 'They see only this customer’s submitted and closed shipments.'
              : 'A viewer without a customer sees everything, including every customer’s shipments.'
          }
        >
          <Row
            label="Customer"
            value={customer?.name ?? 'None'}
            onPress={() => onOpen('customerId')}
          />
        </Group>
      )}
      {offersSite && (
        <Group
          footer={
            email === ''
              ? ABOUT_WORKERS_HOME
              : 'Their list opens there, and their new shipments start there. They can still see every site.'
          }
        >
          <Row
            label="Home site"
            value={site?.name ?? 'None'}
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
    <SiteSheet title="Home site" value={value} {...sheet} />
  );
}
