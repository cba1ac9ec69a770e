import type { Damage, DAMAGE_TYPES, DamageEdit } from '../model/damage';
import { lookUp, spellOut } from '../open-enum';

const WORDS: Record<
  (typeof DAMAGE_TYPES)[number],
  { name: string; counted: (count: number) => string }
> = {
  crushed: { name: 'Crushed', counted: count => `${count} crushed` },
  wet: { name: 'Wet', counted: count => `${count} wet` },
  torn: { name: 'Torn', counted: count => `${count} torn` },
  missing: { name: 'Missing', counted: count => `${count} missing` },
  other: { name: 'Other', counted: count => `${count} with other damage` },
};

export function nameOfDamageType(type: string): string {
  return lookUp(WORDS, type as keyof typeof WORDS)?.name ?? spellOut(type);
}

function extentOf({ type, count }: DamageEdit): string {
  if (!count) return type ? nameOfDamageType(type) : '';
  // Thousands are not marked, since much of the world reads 1,200 as a decimal.
  return (type && lookUp(WORDS, type)?.counted(count)) ?? `${count} damaged`;
}

/** "6 wet. Top layer soaked", or as much of that as was said, which may be nothing. */
export function describeDamage(damage: DamageEdit): string {
  return [extentOf(damage), damage.note].filter(Boolean).join('. ');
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
export const DAMAGE_LABELS = {
  damage: 'Damage note',
  damageType: 'Damage type',
  damageCount: 'Damage count',
} as const;

type DamageValues = Partial<Record<keyof typeof DAMAGE_LABELS, string | null>>;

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

/** The same for a mark as it is stored, which has no type or count if it names none. */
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
