import { hasRole, type User } from '@stowshot/data';

/** The part of an organisation that someone outside it can see. policies.ts says what that means for each table. */
export type NarrowReach =
  | { of: 'customer'; customerId: string; viewerId: string | null }
  | { of: 'shipment'; shipmentId: string; customerId: string | null };

/** Who is asking. Every handle on an organisation's data is scoped from one. */
export interface Principal {
  orgId: string;
  /** Its rights: which routes it may call, and whether its handle can write. */
  role: User['role'];
  reach: { of: 'organisation' } | NarrowReach;
}

/** Without `id`, it stands for what all such members have in common. */
export function asMember({
  orgId,
  role,
  customerId,
  id,
}: Pick<User, 'role' | 'customerId'> & {
  orgId: string;
  id?: string;
}): Principal {
  return {
    orgId,
    role,
    reach: customerId
      ? { of: 'customer', customerId, viewerId: id ?? null }
      : { of: 'organisation' },
  };
}

/** Another system. Its key belongs to the organisation, so nothing that happens to a member changes its rights. */
export function asKey({
  orgId,
  role,
}: Pick<User, 'role'> & { orgId: string }): Principal {
  return { orgId, role, reach: { of: 'organisation' } };
}

/** Whoever holds a link to this shipment. */
export function asVisitor(link: {
  orgId: string;
  shipmentId: string;
  customerId: string | null;
}): Principal {
  const { orgId, shipmentId, customerId } = link;
  return {
    orgId,
    role: 'viewer',
    reach: { of: 'shipment', shipmentId, customerId },
  };
}

/** A job, or any other work that the server does on its own account. */
export function asServer(orgId: string): Principal {
  return { orgId, role: 'admin', reach: { of: 'organisation' } };
}

export function mayWrite(principal: Principal): boolean {
  return hasRole(principal, 'operator');
}

/** History and reports that are out of date can tell of photos that have since gone to somebody else's shipment. */
export function maySeeThePast({ reach }: Principal): boolean {
  return reach.of === 'organisation';
}
