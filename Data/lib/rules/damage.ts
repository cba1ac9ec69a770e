import { i18n, type Words } from '../language/i18n';
import { joinWithStops } from '../language/joining';
import { lookUp, spellOut } from '../look-up';
import type { Damage, DAMAGE_TYPES, DamageEdit } from '../model/damage';

const WORDS: Record<
  (typeof DAMAGE_TYPES)[number],
  { name: Words; counted: (count: number) => string }
> = {
  crushed: {
    name: () =>
      i18n.t({ id: 'Crushed [a type of damage]', message: 'Crushed' }),
    counted: count => i18n.t('{count} crushed', { count }),
  },
  wet: {
    name: () => i18n.t({ id: 'Wet [a type of damage]', message: 'Wet' }),
    counted: count => i18n.t('{count} wet', { count }),
  },
  torn: {
    name: () => i18n.t({ id: 'Torn [a type of damage]', message: 'Torn' }),
    counted: count => i18n.t('{count} torn', { count }),
  },
  missing: {
    name: () =>
      i18n.t({ id: 'Missing [a type of damage]', message: 'Missing' }),
    counted: count =>
      i18n.t(
        { id: '{count} missing [packages]', message: '{count} missing' },
        { count },
      ),
  },
  other: {
    name: () => i18n.t({ id: 'Other [a type of damage]', message: 'Other' }),
    counted: count => i18n.t('{count} with other damage', { count }),
  },
};

export function nameOfDamageType(type: string): string {
  return lookUp(WORDS, type as keyof typeof WORDS)?.name() ?? spellOut(type);
}

function extentOf({ type, count }: DamageEdit): string {
  if (!count) return type ? nameOfDamageType(type) : '';
  // Thousands are not marked, since much of the world reads 1,200 as a decimal.
  return (
    (type && lookUp(WORDS, type)?.counted(count)) ??
    i18n.t('{count} damaged', { count })
  );
}

/** "6 wet. Top layer soaked", or as much of that as was said, which may be nothing. */
export function describeDamage(damage: DamageEdit): string {
  return joinWithStops([extentOf(damage), damage.note]);
}

/** The mark that an edit leaves. Null is no mark. */
export function damageAfter(
  before: Damage | null,
  edit: DamageEdit | null,
): Damage | null {
  if (!edit) return null;
  const { note, type = before?.type, count = before?.count } = edit;
  return { note, ...(type && { type }), ...(count && { count }) };
}

/** The parts of a mark, by the names that they have in conflicts and in the history. */
export const DAMAGE_FIELDS = ['damage', 'damageType', 'damageCount'] as const;

type DamageValues = Partial<
  Record<(typeof DAMAGE_FIELDS)[number], string | null>
>;

/** Each part as text. It is undefined where the mark leaves it out, and null where there is none. */
export function damageValues(mark: DamageEdit | null): DamageValues {
  if (!mark) return { damage: null, damageType: null, damageCount: null };
  const { note, type, count } = mark;
  return {
    damage: note,
    ...(type !== undefined && { damageType: type }),
    ...(count !== undefined && { damageCount: count ? String(count) : null }),
  };
}

/** As `damageValues`, for a stored mark: a type or count that it lacks is null. */
export function storedDamageValues(mark: DamageEdit | null): DamageValues {
  return { ...damageValues(null), ...damageValues(mark) };
}

/** The reverse of `damageValues`. */
export function damageFrom({
  damage: note,
  damageType,
  damageCount: count,
}: DamageValues): DamageEdit | null | undefined {
  if (typeof note !== 'string') return note;
  return {
    note,
    type: damageType as DamageEdit['type'],
    count: typeof count === 'string' ? Number(count) : count,
  };
}
