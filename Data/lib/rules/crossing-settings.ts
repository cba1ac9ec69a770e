// Crossing edits of a step or template, whose fields hold numbers, switches and lists as well as text.
import type { Crossing } from './crossing';

export type SettingValues = Partial<Record<string, unknown>>;

function isList(value: unknown): value is unknown[] {
  return Array.isArray(value);
}

function isItem(value: unknown): value is SettingValues {
  return typeof value === 'object' && value !== null;
}

/** A list holds items, or their ids. */
function idOf(entry: unknown): unknown {
  return isItem(entry) ? entry.id : entry;
}

/** Of an item, only the settings that were sent are compared, since the sender may know of no others. */
function agrees(stored: unknown, sent: unknown): boolean {
  if (isList(stored) && isList(sent))
    return (
      stored.length === sent.length &&
      sent.every((entry, index) => agrees(stored[index], entry))
    );
  if (isItem(stored) && isItem(sent))
    return stored.id === sent.id && changedSettings(stored, sent).length === 0;
  return (stored ?? '') === (sent ?? '');
}

/** The names of the wanted fields that hold something else. */
export function changedSettings(
  stored: SettingValues,
  wanted: SettingValues,
): string[] {
  return Object.keys(wanted).filter(
    field => !agrees(stored[field], wanted[field]),
  );
}

/** As `crossedFields`. A stored value that is not text is given as JSON. */
export function crossedSettings(
  stored: SettingValues,
  was: SettingValues | undefined,
  wanted: SettingValues,
): Crossing[] {
  const unseen = changedSettings(stored, was ?? {});
  return changedSettings(stored, wanted)
    .filter(field => unseen.includes(field))
    .map(field => {
      const value = stored[field];
      const text = typeof value === 'string' ? value : JSON.stringify(value);
      return { field, stored: text || null };
    });
}

/** Adds to the first list each entry that only the second has, behind the entry that it follows there. */
function weave(first: unknown[], second: unknown[]): unknown[] {
  const all = [...first];
  second.forEach((id, index) => {
    if (!all.includes(id))
      all.splice(all.indexOf(second[index - 1]) + 1, 0, id);
  });
  return all;
}

/** Merges two edits of a list: applies to `theirs` the additions, removals and moves that turned `seen` into `mine`. */
function redoOnList(
  seen: unknown[],
  mine: unknown[],
  theirs: unknown[],
): unknown[] {
  const [seenIds, myIds, theirIds] = [
    seen.map(idOf),
    mine.map(idOf),
    theirs.map(idOf),
  ];
  const keptOrder = agrees(
    seenIds.filter(id => myIds.includes(id)),
    myIds.filter(id => seenIds.includes(id)),
  );
  const ids = keptOrder ? weave(theirIds, myIds) : weave(myIds, theirIds);
  return ids.flatMap(id => {
    const [before, own, other] = [seen, mine, theirs].map(list =>
      list.find(entry => idOf(entry) === id),
    );
    return redo(before, own, other) ?? [];
  });
}

function redo(seen: unknown, mine: unknown, theirs: unknown): unknown {
  if (agrees(seen, mine)) return theirs;
  if (isList(seen) && isList(mine) && isList(theirs))
    return redoOnList(seen, mine, theirs);
  if (!isItem(seen) || !isItem(mine) || !isItem(theirs)) return mine;
  const changes = changedSettings(seen, mine).map(
    name => [name, mine[name]] as const,
  );
  return { ...theirs, ...Object.fromEntries(changes) };
}

export type Sides = Record<'theirs' | 'mine', unknown>;

/** The two values to choose between. In a list, `mine` undoes nothing of theirs that the sender did not touch. */
export function sidesOf(
  { field, stored }: Crossing,
  was: SettingValues,
  wanted: SettingValues,
): Sides {
  const text = stored ?? '';
  const theirs: unknown =
    typeof wanted[field] === 'string' ? text : JSON.parse(text);
  return { theirs, mine: redo(was[field], wanted[field], theirs) };
}
