import { lookUp } from '../look-up';
import type { Photo } from '../model/photo';
import type { Shipment } from '../model/shipment';
import type { Role, User } from '../model/user';
import { type Problem, problem } from '../problems';

export type Actor = Pick<User, 'id' | 'role'>;

const RANK: Record<Role, number> = { viewer: 0, operator: 1, admin: 2 };

/** An admin may do all that an operator may, and an operator all that a viewer may. A role that this version does not know may look. */
export function hasRole(actor: Pick<Actor, 'role'>, least: Role): boolean {
  return (lookUp(RANK, actor.role) ?? RANK.viewer) >= RANK[least];
}

function ownsOrAdministers(actor: Actor, ownerId: string): boolean {
  return hasRole(actor, actor.id === ownerId ? 'operator' : 'admin');
}

type Status = Shipment['status'];

/** Who may do each thing to a shipment, and in which statuses. A closed shipment can only be filed, held or erased. */
const SHIPMENT_ACTIONS = {
  edit: { by: 'operator', in: ['draft'] },
  addPhoto: { by: 'operator', in: ['draft', 'submitted'] },
  submit: { by: 'operator', in: ['draft'] },
  close: { by: 'admin', in: ['submitted'] },
  reopen: { by: 'admin', in: ['submitted'] },
  file: { by: 'admin', in: ['draft', 'submitted', 'closed'] },
  delete: { by: 'creator', in: ['draft', 'submitted'] },
  hold: { by: 'admin', in: ['draft', 'submitted', 'closed'] },
  erase: { by: 'admin', in: ['draft', 'submitted', 'closed'] },
} satisfies Record<string, { by: Role | 'creator'; in: Status[] }>;
export type ShipmentAction = keyof typeof SHIPMENT_ACTIONS;

const WRONG_STATUS = {
  draft: 'shipment_not_submitted',
  submitted: 'shipment_submitted',
  closed: 'shipment_closed',
} as const;

function refusal(
  permitted: boolean,
  status: Status,
  allowedIn: Status[],
): Problem | null {
  if (!permitted) return problem('forbidden');
  return allowedIn.includes(status)
    ? null
    : problem(lookUp(WRONG_STATUS, status) ?? 'app_outdated');
}

type Holdable = Pick<Shipment, 'hold'>;

/** Why nothing may be taken from this shipment now, or null. */
export function holdRefusal({ hold }: Holdable): Problem | null {
  return hold ? problem('on_hold') : null;
}

/** Why this person may not do this to the shipment now, or null if they may. */
export function shipmentRefusal(
  actor: Actor,
  action: ShipmentAction,
  shipment: Pick<Shipment, 'status' | 'createdBy'> & Holdable,
): Problem | null {
  const rule = SHIPMENT_ACTIONS[action];
  const permitted =
    rule.by === 'creator'
      ? ownsOrAdministers(actor, shipment.createdBy)
      : hasRole(actor, rule.by);
  const removes = action === 'delete' || action === 'erase';
  return (
    refusal(permitted, shipment.status, rule.in) ??
    (removes ? holdRefusal(shipment) : null)
  );
}

export type PhotoAction = 'tag' | 'move' | 'delete';

/**
 * Why this person may not do this to the photo now, or null if they may.
 * The shipment that a photo moves to must also allow `edit`, and one that it leaves must have no hold.
 */
export function photoRefusal(
  actor: Actor,
  action: PhotoAction,
  photo: Pick<Photo, 'takenBy' | 'addedAfterSubmission'>,
  shipment: Pick<Shipment, 'status'> & Holdable,
): Problem | null {
  const { status } = shipment;
  if (action !== 'tag')
    return (
      refusal(ownsOrAdministers(actor, photo.takenBy), status, ['draft']) ??
      (action === 'delete' ? holdRefusal(shipment) : null)
    );
  // Submitting freezes the photos that existed; one that came later still takes its tags.
  return refusal(
    hasRole(actor, 'operator'),
    status,
    photo.addedAfterSubmission ? ['draft', 'submitted'] : ['draft'],
  );
}
