// The tags that ask for something on a container's door.
import type { DoorField } from '../door';
import type { Door } from '../model/reading';
import { showQuantity, writeAmount } from '../quantities/understand';
import { amountIn, unitSymbol } from '../quantities/units';
import type { TagValue } from '../tag-kinds/kind';
import type { TagSettings } from '../tag-kinds/table';

export function doorFieldOf({
  doorWeight,
  doorSizeType,
}: TagSettings): DoorField | undefined {
  return doorSizeType ? 'sizeType' : doorWeight;
}

/** The text that a door gives such a tag, or null. If the tag says the same already, that is its own text. */
export function doorValue(
  door: Door | undefined,
  field: TagSettings & TagValue,
): string | null {
  const { value, quantity, doorWeight } = field;
  const read = door?.[doorWeight ?? 'sizeType'] ?? null;
  if (typeof read !== 'number')
    return value.toUpperCase() === read ? value : read;

  const unit = unitSymbol(field.unit);
  const exact = amountIn({ amount: read, unit: 'kg' }, unit);
  if (exact === null) return null;
  const amount = unit === 'lb' ? Math.round(exact) : exact;
  return quantity?.amount === amount && quantity.unit === unit
    ? value
    : writeAmount(amount);
}

/** What was read on the door, if the tag's value is only worked out from it. */
export function convertedFrom(
  door: Door | undefined,
  { doorWeight, unit }: TagSettings,
): string | null {
  const read = doorWeight && door?.[doorWeight];
  return read && unitSymbol(unit) !== 'kg'
    ? showQuantity({ amount: read, unit: 'kg' })
    : null;
}
