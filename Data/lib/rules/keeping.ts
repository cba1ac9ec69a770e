import { DAY_MS } from '../durations';
import type { HistoryEntry } from '../model/history';
import type { Keeping } from '../model/keeping';
import { toEnteredLine } from '../text';

/** Time to notice a slip, and to put a hold on what must stay. */
const NOTICE_MS = 7 * DAY_MS;

/** One change of `keepYears`. */
export interface KeepingChoice {
  years: number | null;
  chosenAt: string;
}

/**
 * The years that apply at a moment are the most that were chosen at any time in the week before it. So a longer time
 * applies at once, and each shorter one a week after it was chosen. `choices` are oldest first.
 */
export function keepingSchedule(
  choices: readonly KeepingChoice[],
  now: string,
): Pick<Keeping, 'inForce' | 'coming'> {
  const promises = [null, ...choices.map(({ years }) => years)].map(
    (years, index) => {
      const next = choices[index];
      return {
        years: years ?? Infinity,
        until: next ? Date.parse(next.chosenAt) + NOTICE_MS : Infinity,
      };
    },
  );
  const yearsAt = (time: number): number =>
    Math.max(
      ...promises.filter(({ until }) => until > time).map(({ years }) => years),
    );

  const today = yearsAt(Date.parse(now));
  const coming: Keeping['coming'] = [];
  for (const { until } of promises.slice(0, -1)) {
    const years = yearsAt(until);
    if (years < (coming.at(-1)?.years ?? today))
      coming.push({ years, from: new Date(until).toISOString() });
  }
  return { inForce: today === Infinity ? null : today, coming };
}

export const ERASURE_ACTIONS = ['shipment_erased', 'shipment_expired'] as const;

export function isErasure({ action }: Pick<HistoryEntry, 'action'>): boolean {
  return ERASURE_ACTIONS.some(each => each === action);
}

/** Whether someone has typed this reference, in any case. */
export function isReferenceTyped(typed: string, reference: string): boolean {
  const keyOf = (text: string): string => toEnteredLine(text).toUpperCase();
  return keyOf(typed) === keyOf(reference);
}
