import { type Page, ProblemError } from '@stowshot/data';

/** Counts changes. A position of the change feed is one of its readings. */
export interface Clock {
  ticks: number;
}

/** Records by id, in the order of their last change. A deleted one leaves its id behind. */
export class Table<Row extends { id: string }> {
  private readonly slots = new Map<string, { row?: Row; tick: number }>();

  constructor(private readonly clock: Clock) {}

  find(id: string): Row | undefined {
    return this.slots.get(id)?.row;
  }

  /** Whether the record exists or once did. */
  hasSeen(id: string): boolean {
    return this.slots.has(id);
  }

  get(id: string): Row {
    const row = this.find(id);
    if (!row) throw new ProblemError('not_found');
    return row;
  }

  put(row: Row): Row {
    this.write(row.id, row);
    return row;
  }

  /** Safe to repeat, and never brings back what was deleted. */
  create(id: string = crypto.randomUUID(), make: (id: string) => Row): Row {
    const slot = this.slots.get(id);
    if (slot && !slot.row) throw new ProblemError('already_deleted');
    return slot?.row ?? this.put(make(id));
  }

  remove(id: string): void {
    this.write(this.get(id).id);
  }

  /** Last changed first. */
  all(sinceTick = 0): Row[] {
    return [...this.slots.values()]
      .flatMap(({ row, tick }) => (row && tick > sinceTick ? [row] : []))
      .reverse();
  }

  removedIds(sinceTick: number): string[] {
    return [...this.slots].flatMap(([id, { row, tick }]) =>
      !row && tick > sinceTick ? [id] : [],
    );
  }

  private write(id: string, row?: Row): void {
    this.slots.delete(id);
    this.slots.set(id, { row, tick: ++this.clock.ticks });
  }
}

export function pageOf<Row>(
  rows: Row[],
  { limit, cursor }: { limit: number; cursor?: string },
): Page<Row> {
  const end = Number(cursor ?? 0) + limit;
  return {
    items: rows.slice(end - limit, end),
    nextCursor: end < rows.length ? String(end) : null,
  };
}
