import type * as z from 'zod';

import {
  type KindItem,
  rulesOf,
  TAG_KINDS,
  type TagKind,
  type TagSettings,
} from './table';

/** In a request, null clears a setting, and one that is left out stays as it is. */
type SentSettings = {
  [Name in keyof TagSettings]?: TagSettings[Name] | null;
};
type SentItem = { kind: TagKind } & SentSettings;

interface ItemFields<Kind> {
  id?: string;
  kind: Kind;
  label: string;
  required: boolean;
}

type SentSchemas = {
  [Name in keyof SentSettings]-?: z.ZodOptional<
    z.ZodType<SentSettings[Name], SentSettings[Name]>
  >;
};

function schemasOf(kind: TagKind): [string, z.ZodType][] {
  return Object.entries<z.ZodType>({ ...rulesOf(kind).settings });
}

export const SENT_SETTINGS = Object.fromEntries(
  TAG_KINDS.flatMap(schemasOf).map(([name, schema]) => [
    name,
    schema.nullish(),
  ]),
) as object as SentSchemas;

function ownSettings(item: SentItem): [string, unknown][] {
  const fields: Record<string, unknown> = { ...item };
  return schemasOf(item.kind).map(([name]) => [name, fields[name] ?? null]);
}

/** The settings that an item has, without any that belong to another kind. */
export function settingsOf(item: SentItem): TagSettings {
  return Object.fromEntries(
    ownSettings(item).filter(([, value]) => value !== null),
  );
}

/** An item as it is to be stored. It keeps the settings that the sender left out, since it may know of none. */
export function settledItem<Kind extends TagKind>(
  sent: SentSettings & ItemFields<Kind>,
  stored: readonly (KindItem & { id: string })[] = [],
): TagSettings & ItemFields<Kind> {
  const { id, kind, label, required } = sent;
  const old = stored.find(item => item.id === id);
  return { id, kind, label, required, ...settingsOf({ ...old, ...sent }) };
}

/** For an editor to send: the item with null for each setting that it lacks. */
export function withEverySetting<Item extends SentItem>(item: Item): Item {
  return { ...item, ...Object.fromEntries(ownSettings(item)) };
}

/** What is wrong with an item's settings taken together: the name of each one to mend, and why. */
export function settingErrors(item: KindItem): [string, string][] {
  return Object.entries(rulesOf(item.kind).settingErrors(item)).flatMap(
    ([name, error]): [string, string][] => (error ? [[name, error]] : []),
  );
}
