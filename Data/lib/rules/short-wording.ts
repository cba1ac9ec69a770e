// Wording that a link's page shares with the app and the reports. It stands apart from the rules that it words, because
// those import Zod, which that page must not load.
import { i18n, type Words } from '../language/i18n';
import { joinWithCommas } from '../language/joining';
import { lookUp } from '../look-up';
import type { KnownTagKind, TagKind } from '../tag-kinds/table';

const MOST_CITED_RANGES = 6;

/** "Photo 3", or "Photos 3–6, 9". The numbers must be in order. */
export function citePhotos(numbers: readonly number[]): string {
  const ranges: { from: number; to: number }[] = [];
  let uncited = 0;
  for (const number of numbers) {
    const last = ranges.at(-1);
    if (last?.to === number - 1) last.to = number;
    else if (ranges.length === MOST_CITED_RANGES) uncited++;
    else ranges.push({ from: number, to: number });
  }
  const list = joinWithCommas(
    ranges.map(({ from, to }) => (from === to ? `${from}` : `${from}–${to}`)),
  );
  if (uncited > 0)
    return i18n.t('Photos {numbers} and {count} more', {
      numbers: list,
      count: uncited,
    });
  return numbers.length === 1
    ? i18n.t('Photo {number}', { number: list })
    : i18n.t('Photos {numbers}', { numbers: list });
}

/** A tag's name wherever no heading shows its title: "Return air · Temperature". */
export function withTitle(tag: {
  label: string;
  title?: string | undefined;
}): string {
  return tag.title ? `${tag.title} · ${tag.label}` : tag.label;
}

/** "Failed check: Floor", or just "Damage" where there is no note. */
export function describeFlag({
  title,
  detail,
}: Record<'title' | 'detail', string>): string {
  return detail ? i18n.t('{title}: {detail}', { title, detail }) : title;
}

const INVALID: Record<Exclude<KnownTagKind, 'title'>, Words> = {
  text: () => i18n.t('Invalid text'),
  number: () => i18n.t('Invalid number'),
  container: () => i18n.t('Invalid container number'),
  booking: () => i18n.t('Invalid booking number'),
  seal: () => i18n.t('Invalid seal number'),
  plate: () => i18n.t('Invalid plate'),
  qr: () => i18n.t('Invalid QR code'),
  check: () => i18n.t('Invalid check'),
  choice: () => i18n.t('Invalid choice'),
  signature: () => i18n.t('Invalid signature'),
};

/** What a customer is told of an invalid value. Its error speaks to whoever types it. */
export function invalidValueNote(kind: TagKind): string {
  return (
    lookUp<string, Words>(INVALID, kind)?.() ??
    i18n.t('Invalid {kind}', { kind })
  );
}
