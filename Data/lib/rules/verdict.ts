// A verdict speaks of the record and never of the cargo: "No exceptions recorded", not "In good order".
import { i18n, type Words } from '../language/i18n';
import { asSentence, joinSentences, joinWithCommas } from '../language/joining';
import type { Shipment } from '../model/shipment';
import type {
  Exception,
  Question,
  StepSummary,
  Verdict,
} from '../model/summary';
import { type Person, shownName } from '../model/user';
import { NUMBER_KINDS, type NumberKind } from '../numbers';
import { rulesOf } from '../tag-kinds/table';
import { contradicted } from './corrections';
import { describeCorrection, numberRemark } from './expectation-wording';
import { expectedNumber } from './expectations';
import type { Chapter, Figure } from './figures';
import { describeFlags, type Flag } from './flags';
import { citePhotos } from './short-wording';
import { type Whereabouts, zoneOf } from './site-time';
import { titledLabel } from './tag-titles';
import { describePhotoTime } from './time-wording';

export interface VerdictSources extends Whereabouts {
  shipment: Shipment;
  /** At least those who corrected an expectation. */
  people: readonly Person[];
}

export type FlaggedException = Exception & Pick<Flag, 'kind'>;
type Sentences = (string | false)[];

const UNPHOTOGRAPHED: Record<NumberKind, Words> = {
  container: () =>
    i18n.t('The expected container number was not photographed.'),
  booking: () => i18n.t('The expected booking number was not photographed.'),
  seal: () => i18n.t('The expected seal number was not photographed.'),
};

function said(sentences: Sentences): string[] {
  return sentences.filter(sentence => sentence !== false);
}

/**
 * Each check once, although a moved photo lists its answer under another step. As for Submit, a pass there does not
 * answer the check in its own step, but a failure counts wherever it is.
 */
function checksOf(steps: readonly StepSummary[]): Question[] {
  const checks = new Map<string, Question>();
  for (const check of steps.flatMap(step => step.questions)) {
    if (!rulesOf(check.kind).tallied) continue;
    const twin = checks.get(check.tagItemId);
    const isOpen = [check, twin].some(each => each?.answers.length === 0);
    const answers = [...(twin?.answers ?? []), ...check.answers].filter(
      ({ flagged }) => flagged || !isOpen,
    );
    checks.set(check.tagItemId, { ...check, answers });
  }
  return [...checks.values()];
}

/** A check can be answered on several photos. It has passed only if none of them says otherwise. */
function hasPassed({ answers }: Question): boolean {
  return (
    answers.some(({ shown }) => shown.result === 'pass') &&
    answers.every(({ valid, flagged }) => valid && !flagged)
  );
}

function checkTally(checks: readonly Question[]): Sentences {
  const applicable = checks.filter(
    ({ answers }) =>
      answers.length === 0 ||
      answers.some(({ shown }) => shown.result !== 'n/a'),
  ).length;
  const passed = checks.filter(hasPassed).length;
  return [
    applicable > 0 &&
      i18n.t(
        '{passed} of {count, plural, one {# check} other {# checks}} passed.',
        { passed, count: applicable },
      ),
    applicable < checks.length &&
      i18n.t('{count, plural, one {# check} other {# checks}} did not apply.', {
        count: checks.length - applicable,
      }),
  ];
}

/** A number that a tag filled was never expected, so its photo confirms nothing. */
function numberTally(shipment: Shipment): string | false {
  const expected = NUMBER_KINDS.filter(kind => expectedNumber(shipment, kind));
  const matched = expected.filter(kind => !numberRemark(shipment, kind));
  // With nothing to compare, "0 of 1 matched" would read as a mismatch.
  const isCompared = expected.some(
    kind => numberRemark(shipment, kind)?.isMismatch !== false,
  );
  return (
    isCompared &&
    i18n.t(
      '{matched} of {count, plural, one {# expected number} other {# expected numbers}} matched.',
      { matched: matched.length, count: expected.length },
    )
  );
}

/** The tags that have an expected value, and no valid one on any photo. */
function unrecordedIds({ expected, coverage }: Shipment): string[] {
  const recorded = new Set(Object.values(coverage).flat());
  return expected.map(each => each.tagItemId).filter(id => !recorded.has(id));
}

function valueTally(shipment: Shipment): string | false {
  const { expected } = shipment;
  const unrecorded = unrecordedIds(shipment);
  const failed = [...unrecorded, ...contradicted(shipment)];
  const matched = expected.filter(each => !failed.includes(each.tagItemId));
  return (
    expected.length > unrecorded.length &&
    i18n.t(
      '{matched} of {count, plural, one {# expected value} other {# expected values}} matched.',
      { matched: matched.length, count: expected.length },
    )
  );
}

function unrecordedValues(
  shipment: Shipment,
  chapters: readonly Chapter[],
): Sentences {
  const ids = unrecordedIds(shipment);
  const labels = chapters.flatMap(({ step }) =>
    step.items
      .filter(({ id }) => ids.includes(id))
      .map(item => titledLabel(step, item)),
  );
  const deleted = ids.length - labels.length;
  return [
    labels.length > 0 &&
      i18n.t('Expected, but not recorded: {labels}.', {
        labels: joinWithCommas(labels),
      }),
    deleted > 0 &&
      i18n.t(
        'Expected, but not recorded: {count, plural, one {# value whose tag has} other {# values whose tags have}} been deleted.',
        { count: deleted },
      ),
  ];
}

function reservationsOf(
  { shipment, people, ...whereabouts }: VerdictSources,
  chapters: readonly Chapter[],
  checks: readonly Question[],
): string[] {
  const timeZone = zoneOf(whereabouts);
  const figures = chapters.flatMap(chapter => chapter.figures);
  const citing = (
    applies: (figure: Figure) => boolean,
    say: (photos: string, count: number) => string,
  ): string | false => {
    const numbers = figures.filter(applies).map(figure => figure.number);
    return numbers.length > 0 && say(citePhotos(numbers), numbers.length);
  };
  const open = checks.filter(({ answers }) => answers.length === 0).length;
  return said([
    shipment.status === 'draft' &&
      i18n.t(
        'Draft. This shipment has not been submitted, so its photos and values may still change.',
      ),
    ...NUMBER_KINDS.map(
      kind =>
        numberRemark(shipment, kind)?.isMismatch === false &&
        UNPHOTOGRAPHED[kind](),
    ),
    ...unrecordedValues(shipment, chapters),
    ...shipment.corrections.map(correction => {
      const name = shownName(people.find(({ id }) => id === correction.by));
      return asSentence(describeCorrection(correction, name, timeZone));
    }),
    open > 0 &&
      i18n.t(
        '{count, plural, one {# check} other {# checks}} went unanswered.',
        { count: open },
      ),
    citing(
      ({ tags }) => tags.some(tag => !tag.valid),
      photos => i18n.t('{photos}: a value is not valid.', { photos }),
    ),
    citing(
      ({ photo }) => describePhotoTime(photo, timeZone).doubtful,
      photos => i18n.t('{photos}: the time is doubtful.', { photos }),
    ),
    citing(
      ({ photo }) => photo.addedAfterSubmission,
      (photos, count) =>
        i18n.t(
          '{count, plural, one {{photos}: added after submission.} other {{photos}: added after submission.}}',
          { photos, count },
        ),
    ),
  ]);
}

export function verdictOf(
  sources: VerdictSources,
  chapters: readonly Chapter[],
  exceptions: readonly FlaggedException[],
  steps: readonly StepSummary[],
): Verdict {
  const figures = chapters.flatMap(chapter => chapter.figures);
  const checks = checksOf(steps);
  const reservations = reservationsOf(sources, chapters, checks);
  if (figures.length === 0)
    return {
      tone: 'waiting',
      headline: i18n.t('Nothing recorded'),
      detail: i18n.t('This shipment has no photos.'),
      reservations,
    };

  const bare = steps.filter(step => step.photoNumbers.length === 0);
  const detail = joinSentences([
    i18n.t('{count, plural, one {# photo} other {# photos}}.', {
      count: figures.length,
    }),
    numberTally(sources.shipment),
    valueTally(sources.shipment),
    ...checkTally(checks),
    bare.length > 0 &&
      i18n.t('Not photographed: {steps}.', {
        steps: joinWithCommas(bare.map(step => step.name)),
      }),
  ]);
  if (exceptions.length === 0) {
    const tone = reservations.length > 0 ? 'waiting' : 'done';
    return {
      tone,
      headline: i18n.t('No exceptions recorded'),
      detail,
      reservations,
    };
  }

  // Counted from the list under it, so that the two always agree.
  const count = (kind: Flag['kind']): number =>
    exceptions.filter(exception => exception.kind === kind).length;
  const headline = describeFlags({
    mismatchCount: count('mismatch'),
    damageCount: count('damage'),
    failedCheckCount: count('failedCheck'),
  });
  return { tone: 'wrong', headline, detail, reservations };
}
