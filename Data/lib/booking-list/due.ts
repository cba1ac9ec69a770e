// Reads a due time as offices write it.
import type { DateOrder, ListPreview } from '../model/booking-list';

const END_OF_DAY = '23:59';
const LANGUAGES = ['en', 'en-GB', 'de', 'nl', 'fr', 'es', 'it', 'pt', 'pl'];
// eslint-disable-next-line lingui/no-unlocalized-strings -- words that are read, not shown
const FILLERS = 'st nd rd th of at de er r ngày tháng năm 年 月 日'.split(' ');

/** At the end of a text: 14:30, 14.30, 14h30, 2:30 pm or 2pm, perhaps with seconds and an offset. */
const TIME =
  /(?:^|[\s,@])(\d{1,2})(?:[:.h](\d\d)(?::\d\d(?:\.\d+)?)?|(?= ?(?:[ap]\.?m|h|uhr))) ?(?:([ap])\.?m\.?|h|hrs?|uhr)? ?(z|utc|gmt|[+-](?:0\d|1[0-4]):?[0-5]\d)?$/;

/** A slot such as 08:00-10:00, whose end would pass for an offset. */
const TIME_RANGE = /(^|[\s,@])\d\d?[:.h]\d\d ?-\d\d:\d\d$/;
/** Beside a month's name, as in 27-28 Jan, the second day would pass for a year. */
const DAY_RANGE = /\b\d\d?\.? ?[\p{Pd}/&+] ?\d\d\b/u;

const pad = (number: number): string => String(number).padStart(2, '0');
const wordsIn = (text: string): string[] => text.match(/\p{L}+/gu) ?? [];

let dateWords: Map<string, number> | undefined;

/** The month that a word names, 0 for another word that a date may hold, and undefined for any other. */
function monthOf(word: string): number | undefined {
  function names(part: 'weekday' | 'month'): [string, number][] {
    return LANGUAGES.flatMap(language =>
      ['long', 'short'].flatMap(length => {
        const options = { [part]: length, day: 'numeric' } as const;
        const format = new Intl.DateTimeFormat(language, options);
        // The 15ths of a year's months fall on every day of the week.
        return Array.from({ length: 12 }, (_, month) =>
          wordsIn(format.format(Date.UTC(2027, month, 15)).toLowerCase()).map(
            (name): [string, number] => [
              name,
              part === 'month' ? month + 1 : 0,
            ],
          ),
        ).flat();
      }),
    );
  }
  dateWords ??= new Map([...names('weekday'), ...names('month')]);
  return FILLERS.includes(word) ? 0 : dateWords.get(word);
}

function split(cell: string): { day: string; time: RegExpExecArray | null } {
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(\d)t(?=\d)|\s+/g, '$1 ');
  const time = TIME_RANGE.test(cell) ? null : TIME.exec(text);
  return { day: text.slice(0, time?.index), time };
}

/** HH:mm, with its offset if it has one. */
function clockOf(time: RegExpExecArray): string | null {
  const [, hours, minutes = '00', half, zone = ''] = time;
  const hour = Number(hours);
  const offset = zone.replace(/^[a-z]+/, 'Z').replace(/(\d\d):?/, '$1:');
  if (hour === 24 && minutes === '00' && !half) return END_OF_DAY + offset;
  if (hour > (half ? 12 : 23) || Number(minutes) > 59) return null;
  const ofDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${pad(ofDay)}:${minutes}${offset}`;
}

/** The figures of a date, as year, month and day. The year may be missing. */
function partsOf(text: string, order: DateOrder): (string | undefined)[] {
  const months = wordsIn(text).map(monthOf);
  const figures = text
    .replace(/^(20\d\d)(\d\d)(\d\d)\b/, '$1 $2 $3')
    .match(/\d+/g);
  if (!figures || figures.length > 3 || months.includes(undefined)) return [];
  const [first, second, third] = figures;
  // The last month name counts, since "mar" may also be a Spanish weekday that comes before it.
  const named = third ? undefined : months.filter(Boolean).at(-1)?.toString();
  if (first.length === 4) return named ? [first, named, second] : figures;
  if (named) return DAY_RANGE.test(text) ? [] : [second, named, first];
  return order === 'dayFirst' ? [third, second, first] : [third, first, second];
}

/** YYYY-MM-DD. Without a year, it is the nearest such day. */
function dayOf(text: string, order: DateOrder, today: string): string | null {
  const [year, month, day] = partsOf(text, order);
  const thisYear = Number(today.slice(0, 4));
  const near = [-1, 0, 1, 2].map(ahead => String(thisYear + ahead));
  // Two digits far from this year are rather the day, as in 27-01-15.
  const years = /^20\d\d$/.test(year ?? '')
    ? [year]
    : near.filter(each => !year || each.slice(2) === year);
  const distance = (date: string): number =>
    Math.abs(Date.parse(date) - Date.parse(today));
  const [nearest] = years
    .map(each => `${each}-${pad(Number(month))}-${pad(Number(day))}`)
    .filter(date => new Date(date).getUTCDate() === Number(day))
    .sort((a, b) => distance(a) - distance(b));
  return nearest ?? null;
}

/** A cell that holds only a time of day. */
export function readTimeOfDay(cell: string): string | null {
  const { day, time } = split(cell.replace(/^(\d\d?)(\d\d)$/, '$1:$2'));
  return time && !day ? clockOf(time) : null;
}

/** YYYY-MM-DDTHH:mm, with an offset if the cell has one; or null if it is no date. A day alone is due at its end. */
export function readDue(
  cell: string,
  order: DateOrder,
  today: string,
  timeOfDay = END_OF_DAY,
): string | null {
  const { day, time } = split(cell);
  const date = dayOf(day, order, today);
  const clock = time ? clockOf(time) : timeOfDay;
  return date && clock && `${date}T${clock}`;
}

/** What a column of dates says of itself: 13/01 settles the order for them all, and 01/02 alone leaves it open. */
export function judgeDates(
  cells: readonly string[],
  today: string,
): { order: DateOrder | null; ambiguous: ListPreview['ambiguousDate'] } {
  const votes = { dayFirst: 0, monthFirst: 0 };
  let ambiguous: ListPreview['ambiguousDate'] = null;
  for (const text of new Set(cells.map(cell => split(cell).day))) {
    const dayFirst = dayOf(text, 'dayFirst', today);
    const monthFirst = dayOf(text, 'monthFirst', today);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguous ??= { text, dayFirst, monthFirst };
    else votes[dayFirst ? 'dayFirst' : 'monthFirst']++;
  }
  const isSettled = votes.dayFirst > 0 !== votes.monthFirst > 0;
  if (ambiguous && !isSettled) return { order: null, ambiguous };
  const order = votes.monthFirst > votes.dayFirst ? 'monthFirst' : 'dayFirst';
  return { order, ambiguous: null };
}
