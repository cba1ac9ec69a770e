import { type Quantity } from '../model/quantity';
import type * as z from 'zod';

import { LIMITS } from '../limits';
import type { PhotoTag } from '../model/photo';
import type { CheckResult } from '../rules/checks';
import { toEnteredLine } from '../text';

/** What was recorded for a tag. */
export type TagValue = Pick<PhotoTag, 'value' | 'quantity'>;

/** A value as people see it. Screens, the link's page, the PDF, History and the CSV all draw from this. */
export interface Presentation {
  /** One line that says it all, since some places can show nothing else. */
  text: string;
  /** It is read character by character, so it is set in the face where 0 and O differ. */
  monospaced?: boolean;
  /** It is shown with this result's mark and colour. A fail is an exception. */
  result?: CheckResult;
  /** Lines to draw above the text: an SVG path, in a box of this size. */
  drawing?: { path: string; width: number; height: number };
}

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
  /** The value may be invalid, or older than the item's settings. */
  present(tag: TagValue, item: Settings): Presentation;
  /** The most characters that a value may have. */
  maxLength: number;
  /** Scan QR deals the parts of a code to it. */
  takesCodePart: boolean;
  /** A summary lists it even where nobody answered it. */
  listedUnanswered: boolean;
}

/** Any line of text. Each kind starts from this, and says how it differs. */
export const PLAIN: KindRules = {
  settings: {},
  settingErrors: () => ({}),
  normalise: toEnteredLine,
  meanings: () => [],
  error: () => null,
  present: ({ value }) => ({ text: value }),
  maxLength: LIMITS.tagValueLength,
  takesCodePart: false,
  listedUnanswered: false,
};

export function presentAsCode({ value }: TagValue): Presentation {
  return { text: value, monospaced: true };
}
