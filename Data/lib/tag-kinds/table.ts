import { lookUp, type OrLater } from '../look-up';
import { check } from './check';
import { choice } from './choice';
import { type KindRules, PLAIN } from './kind';
import { number } from './number';
import { plate } from './plate';
import { qr } from './qr';
import { booking, container, seal } from './shipment-number';
import { signature } from './signature';
import { text } from './text';

// What a kind's own control needs of it.
export { readSignature, type Signature, writeSignature } from './signature';

/** In the order in which the step editor offers them. */
const KINDS = {
  title: PLAIN,
  text,
  number,
  container,
  booking,
  seal,
  plate,
  qr,
  check,
  choice,
  signature,
};

export type KnownTagKind = keyof typeof KINDS;
export type TagKind = OrLater<KnownTagKind>;
export const TAG_KINDS = Object.keys(KINDS) as KnownTagKind[];

type TakingSettings<Rules> =
  Rules extends KindRules<infer Settings>
    ? (settings: Settings) => void
    : never;

/** The settings of all kinds together: what suits each of several functions is the intersection of what they take. */
export type TagSettings =
  TakingSettings<(typeof KINDS)[KnownTagKind]> extends (
    settings: infer All,
  ) => void
    ? All
    : never;

/** As much of an item as its kind's rules need. */
export type KindItem = { kind: TagKind } & TagSettings;

export function isKnownKind(kind: TagKind): kind is KnownTagKind {
  return Object.hasOwn(KINDS, kind);
}

/** The values of a kind that this version does not know are shown as plain text. */
export function rulesOf(kind: TagKind): KindRules {
  return lookUp<KnownTagKind, KindRules>(KINDS, kind) ?? PLAIN;
}
