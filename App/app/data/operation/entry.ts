import type { FieldValues, Problem, User } from '@stowshot/data';

import type { KeptProblem } from '@app/utils/keptProblem';

import type { Stamp } from '../clock/stamp';

/** Something that a person did, which the server has yet to confirm. Each operation adds its own fields. */
export interface Change {
  kind: string;
  shipmentId: string;
  photoId?: string;
  /** What the person saw in the fields that it changes, so that the server can notice a colleague's change. */
  was?: FieldValues;
  /** The names of its steps and tags, by id. Someone who has been removed can no longer look them up. */
  labels?: Record<string, string>;
}

/** An entry is sent only as this person, to this server. */
export interface Owner {
  serverUrl: string;
  orgId: string;
  userId: string;
  displayName: string;
  /** Set if they worked on a shared device, where people see and build on each other's waiting work. */
  deviceId?: string;
}

/** One record of the outbox. Devices hold these across updates, so a new field must be optional. */
export type Entry<Own extends Change = Change> = Own &
  Stamp & {
    /** Also its idempotency key. For `addPhoto` it is the photo's id. */
    id: string;
    owner: Owner;
    /** Who did it, once an admin has taken it over. */
    authorId?: string;
    /** Orders the outbox, and keeps rising even if the clock is set back. */
    position: number;
    /** For naming the shipment after it has been deleted. */
    reference: string;
    /** Set when the server has refused it for good: the entry needs attention. */
    refusal?: Problem & KeptProblem;
    /** The owner's role at that moment. */
    refusedAs?: User['role'];
    /** The ids of the Submits that were made while it still showed. */
    reliedOnBy?: string[];
  };

/** The id of the person whose work it is, whoever sends it. */
export function authorOf({ authorId, owner }: Entry): string {
  return authorId ?? owner.userId;
}
