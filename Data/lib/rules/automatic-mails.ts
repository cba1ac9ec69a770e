// Each rule is asked twice: when a mail is ordered, and when it is about to go, which can be days later.
import type { Customer } from '../model/customer';
import type { Shipment } from '../model/shipment';
import type { User } from '../model/user';
import { isFlagged } from './flags';
import { hasRole } from './permissions';

/** Whom Mail on Submit sends a link to this shipment, given its customer. */
export function contactsToMail(
  { status }: Pick<Shipment, 'status'>,
  customer: Customer | undefined,
): string[] {
  const isDue =
    status !== 'draft' && customer?.mailOnSubmit && !customer.archived;
  return isDue ? customer.contacts : [];
}

export function wantsExceptionMail(user: User, shipment: Shipment): boolean {
  return (
    isFlagged(shipment) &&
    user.mailOnException &&
    user.active &&
    hasRole(user, 'admin') &&
    (!user.homeSiteId || user.homeSiteId === shipment.siteId)
  );
}
