import { fieldProblem, i18n, type Place, type User } from '@stowshot/data';

/** A person's customer and home site after a change. Only `customerId: null` lifts the tie to a customer. */
export function placeAfter(
  before: Place | undefined,
  change: Partial<Place> & Pick<User, 'role'>,
): Place {
  const {
    customerId = before?.customerId ?? null,
    homeSiteId = before?.homeSiteId ?? null,
  } = change;
  if (customerId && change.role !== 'viewer') {
    throw fieldProblem(
      'customerId',
      change.customerId
        ? i18n.t('Only a viewer can be tied to a customer')
        : i18n.t(
            'This person is tied to a customer, and can only be a viewer until that tie is lifted',
          ),
    );
  }
  if (customerId && change.homeSiteId)
    throw fieldProblem(
      'homeSiteId',
      i18n.t('A customer’s viewer has no home site'),
    );
  return { customerId, homeSiteId: customerId ? null : homeSiteId };
}
