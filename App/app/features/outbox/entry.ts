import type {
  Damage,
  PhotoOrigin,
  Problem,
  ShipmentEdit,
  ShipmentFields,
  TagEdit,
} from '@stowshot/data';

interface Changes {
  createShipment: { masterId: string; fields: ShipmentFields };
  editShipment: { fields: ShipmentEdit };
  submitShipment: { photoIds: string[] };
  mailLink: { email: string; expiresInDays: number };
  addPhoto: {
    photoId: string;
    stepId: string;
    fileName: string;
    origin: PhotoOrigin;
    takenBy: string;
  };
  tagPhoto: { photoId: string; tags: TagEdit[]; ocrText?: string };
  setDamage: { photoId: string; damage: Damage | null };
  movePhoto: { photoId: string; toShipmentId: string; toStepId: string };
  deletePhoto: { photoId: string };
}

export type ChangeKind = keyof Changes;

/** Something that a person did, which the server has yet to confirm. */
export type Change<Kind extends ChangeKind = ChangeKind> = {
  [Each in Kind]: { kind: Each; shipmentId: string } & Changes[Each];
}[Kind];

/** An entry is sent only as this person, to this server. */
export interface Owner {
  serverUrl: string;
  orgId: string;
  userId: string;
  displayName: string;
}

/** One record of the outbox. Devices hold these across updates, so a change of shape needs a migration. */
export type Entry<Kind extends ChangeKind = ChangeKind> = Change<Kind> & {
  /** Also its idempotency key. For `addPhoto` it is the photo's id. */
  id: string;
  owner: Owner;
  /** Orders the outbox, and keeps rising even if the clock is set back. */
  position: number;
  madeAt: string;
  /** For naming the shipment after it has been deleted. */
  reference: string;
  /** Set when the server has refused it for good: the entry needs attention. */
  refusal?: Problem;
};

export function photoIdOf(change: Change): string | undefined {
  return 'photoId' in change ? change.photoId : undefined;
}

/** The ids of all that a change touches. Entries that share one are sent in order. */
export function subjectsOf(change: Change): string[] {
  if (change.kind === 'movePhoto')
    return [change.shipmentId, change.toShipmentId, change.photoId];
  return 'photoId' in change
    ? [change.shipmentId, change.photoId]
    : [change.shipmentId];
}
