import type * as z from 'zod';

import { LIMITS } from '../limits';
import type { PhotoTag } from '../model/photo';
import type { Presentation } from '../model/presentation';
import type { Quantity } from '../model/quantity';
import { normaliseNumberText } from '../quantities/understand';
import { toSearchKey } from '../search';
import { toEnteredLine } from '../text';

/** What was recorded for a tag. */
export type TagValue = Pick<PhotoTag, 'value' | 'quantity'>;

/** All that makes a kind of tag. Its rules are handed the item, of which `Settings` are optional fields. */
export interface KindRules<Settings = object> {
  /** What each setting may hold. No two kinds use the same name. */
  settings: {
    [Name in keyof Settings]-?: z.ZodType<NonNullable<Settings[Name]>>;
  };
  /** What is wrong with an item's settings taken together, by the name of the one to mend. */
  settingErrors(item: Settings): Partial<Record<string, string>>;
  /** The form in which a value is checked and stored. */
  normalise(text: string, item: Settings): string;
  /** The quantities that a value can stand for, the likeliest first. One is stored with it. */
  meanings(value: string, item: Settings): Quantity[];
  /** Why a normalised value is not valid, or null. */
  error(value: string, item: Settings): string | null;
  /** Two values with the same key say the same, as when one is held to what was expected. */
  keyOf(value: string): string;
  /** The value may be invalid, or older than the item's settings. */
  present(tag: TagValue, item: Settings): Presentation;
  /** The most characters that a value may have. */
  maxLength: number;
  /** Scan QR deals the parts of a code to it. */
  takesCodePart: boolean;
  /** Its answers are results: a verdict counts them, and a summary says where one is missing. */
  tallied: boolean;
  /** Only its text can be expected, such as a signer's name, and not its drawing. */
  expectedAsText?: true;
}

/** Any line of text. Each kind starts from this, and says how it differs. */
export const PLAIN: KindRules = {
  settings: {},
  settingErrors: () => ({}),
  normalise: toEnteredLine,
  meanings: () => [],
  error: () => null,
  keyOf: toSearchKey,
  present: ({ value }) => ({ text: value }),
  maxLength: LIMITS.tagValueLength,
  takesCodePart: false,
  tallied: false,
};

/** For free text, which may hold a temperature, a weight or a grade. To a search, -18 is +18 and 12.5 is 125. */
export function keyWithSigns(value: string): string {
  return toSearchKey(
    normaliseNumberText(value)
      .replace(/(^|[^\p{L}\p{N}])-(?=\d)/gu, '$1minus')
      .replace(/(\d)[.,](?=\d)/g, '$1point')
      .replace(/\+(?!\d)/g, 'plus'),
  );
}

export function presentAsCode({ value }: TagValue): Presentation {
  return { text: value, monospaced: true };
}
