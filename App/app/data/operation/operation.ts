import type { FieldValues, Shipment, Step, User, Words } from '@stowshot/data';

import type { IconName } from '@app/components/Icon/iconNames';

import type { Courier } from './courier';
import type { Change, Entry } from './entry';
import type { LocalPhoto } from './localRecords';
import type { Names } from './names';
import type { Plan, Sequel, View } from './plan';

/** All that the outbox knows of one kind of change. */
export interface Operation<Own extends Change = Change, Input = never> {
  /** Turns what a person did into entries, folding it into unsent ones. It throws what the server would refuse. */
  plan(input: Input, view: View): Plan<Own>;

  /** The ids of the shipments and photos that it touches. Entries that share one are sent in order. */
  touches(change: Own): string[];
  /** The shipment or photo that it puts where later entries expect it. While it is refused, those wait. */
  brings?(change: Own): string;
  /**
   * What must go before it: `photos` is its shipment's failing uploads, and `everything` adds all that needs attention
   * there.
   */
  waitsFor?: 'photos' | 'everything';
  holdsNobodyUp?: true;
  /** The office wants it soon, so it is sent before the entries that give way, together with all that it must follow. */
  goesFirst?: true;
  /** `goesFirst` entries may overtake it, unless they touch or name one of the ids that this returns. */
  givesWayExcept?(entry: Entry<Own>): string[];

  /** The values that it gives its photo, or else its shipment. They supersede refused values for the same fields. */
  sets(change: Own): FieldValues;
  /** For a change whose values can go separately: the entry with only these. */
  narrow?(entry: Entry<Own>, fields: string[]): Entry<Own>;
  /** It deletes its photo, so any refused value of that photo is dropped. */
  erases?: true;

  /** How it shows before it is sent. `before` is the first photo that it touches and the device knows. */
  showPhoto?(
    entry: Entry<Own>,
    before: LocalPhoto | undefined,
    scene: { user: User; steps: readonly Step[] } & Pick<
      Shipment,
      'status' | 'hold'
    >,
  ): LocalPhoto | undefined;
  showShipment?(
    entry: Entry<Own>,
    before: Shipment | undefined,
    isStuck: boolean,
    steps: readonly Step[],
  ): Shipment | undefined;
  /** It goes on showing once it is refused, since it is the only trace of its shipment or photo. */
  showsWhenRefused?: true;

  /** The entry as it must be stored before its request goes out. `next` follows it in its shipment. */
  beforeSending?(entry: Entry<Own>, next: Entry | undefined): Entry<Own>;
  /** Makes its request, which is safe to repeat. It may resolve to what the reply means for other entries. */
  send(entry: Entry<Own>, courier: Courier): Promise<Sequel | void>;
  /** A plan that makes a refusal needless to show, if there is one. */
  whenRefused?(entry: Entry<Own>, view: View): Plan | undefined;

  icon: IconName;
  describe(entry: Entry<Own>, names: Names): string;
  /** What the server's "not found" means for it. */
  whenGone?: Words;
  /** Why it needs attention, where the entry knows that better than its refusal. */
  explain?(entry: Entry<Own>): string | undefined;
}
