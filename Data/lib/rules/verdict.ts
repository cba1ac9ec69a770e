// A verdict speaks of the record and never of the cargo: "No exceptions recorded", not "In good order".
import type { Shipment } from '../model/shipment';
import type { Question, Summary, Verdict } from '../model/summary';
import { type Person, shownName } from '../model/user';
import { NUMBER_KINDS } from '../numbers';
import { rulesOf } from '../tag-kinds/table';
import { countOf } from '../text';
import { contradicted } from './corrections';
import { describeCorrection, numberRemark } from './expectation-wording';
import { expectedNumber } from './expectations';
import type { Chapter, Figure } from './figures';
import { describeFlags } from './flags';
import { citePhotos } from './photo-numbers';
import { type Whereabouts, zoneOf } from './site-time';
import { titledLabel } from './tag-titles';
import { describePhotoTime } from './time-wording';

export interface VerdictSources extends Whereabouts {
  shipment: Shipment;
  /** At least those who corrected an expectation. */
  people: readonly Person[];
}

type Findings = Omit<Summary, 'verdict'>;
type Sentences = (string | false)[];

function said(sentences: Sentences): string[] {
  return sentences.filter(sentence => sentence !== false);
}

/**
 * Each check once, though a moved photo lists its answer under another step. As for Submit, that does not answer
 * the check in its own step, but a failure counts wherever it is.
 */
function checksOf(steps: Findings['steps']): Question[] {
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
    applicable > 0 && `${passed} of ${countOf(applicable, 'check')} passed.`,
    applicable < checks.length &&
      `${countOf(checks.length - applicable, 'check')} did not apply.`,
  ];
}

/** A number that a tag filled was never expected, so its photo confirms nothing. */
function numberTally(shipment: Shipment): string | false {
  const expected = NUMBER_KINDS.filter(kind => expectedNumber(shipment, kind));
  const matched = expected.filter(kind => !numberRemark(shipment, kind));
  return (
    expected.length > 0 &&
    `${matched.length} of ${countOf(expected.length, 'expected number')} matched.`
  );
}

/** The tags that have an expected value, and no valid one on any photo. */
function unrecordedIds({ expected, coverage }: Shipment): string[] {
  const recorded = new Set(Object.values(coverage).flat());
  return expected.map(each => each.tagItemId).filter(id => !recorded.has(id));
}

function valueTally(shipment: Shipment): string | false {
  const { expected } = shipment;
  const failed = [...unrecordedIds(shipment), ...contradicted(shipment)];
  const matched = expected.filter(each => !failed.includes(each.tagItemId));
  return (
    expected.length > 0 &&
    `${matched.length} of ${countOf(expected.length, 'expected value')} matched.`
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
    labels.length > 0 && `Expected, but not recorded: ${labels.join(', ')}.`,
    deleted === 1 &&
      'Expected, but not recorded: 1 value whose tag has been deleted.',
    deleted > 1 &&
      `Expected, but not recorded: ${deleted} values whose tags have been deleted.`,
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
    words: string,
    applies: (figure: Figure) => boolean,
  ): string | false => {
    const numbers = figures.filter(applies).map(figure => figure.number);
    return numbers.length > 0 && `${citePhotos(numbers)}: ${words}.`;
  };
  const open = checks.filter(({ answers }) => answers.length === 0).length;
  return said([
    shipment.status === 'draft' &&
      'Draft. This shipment has not been submitted, so its photos and values may still change.',
    ...NUMBER_KINDS.map(
      kind =>
        numberRemark(shipment, kind)?.isMismatch === false &&
        `The expected ${kind} number was not photographed.`,
    ),
    ...unrecordedValues(shipment, chapters),
    ...shipment.corrections.map(correction => {
      const name = shownName(people.find(({ id }) => id === correction.by));
      return `${describeCorrection(correction, name, timeZone)}.`;
    }),
    open > 0 && `${countOf(open, 'check')} went unanswered.`,
    citing('a value is not valid', ({ tags }) => tags.some(tag => !tag.valid)),
    citing(
      'the time is doubtful',
      ({ photo }) => describePhotoTime(photo, timeZone).doubtful,
    ),
    citing('added after submission', ({ photo }) => photo.addedAfterSubmission),
  ]);
}

export function verdictOf(
  sources: VerdictSources,
  chapters: readonly Chapter[],
  { exceptions, steps }: Findings,
): Verdict {
  const figures = chapters.flatMap(chapter => chapter.figures);
  const checks = checksOf(steps);
  const reservations = reservationsOf(sources, chapters, checks);
  if (figures.length === 0)
    return {
      tone: 'waiting',
      headline: 'Nothing recorded',
      detail: 'This shipment has no photos.',
      reservations,
    };

  const bare = steps.filter(step => step.photoNumbers.length === 0);
  const detail = said([
    `${countOf(figures.length, 'photo')}.`,
    numberTally(sources.shipment),
    valueTally(sources.shipment),
    ...checkTally(checks),
    bare.length > 0 &&
      `Not photographed: ${bare.map(step => step.name).join(', ')}.`,
  ]).join(' ');
  if (exceptions.length === 0) {
    const tone = reservations.length > 0 ? 'waiting' : 'done';
    return { tone, headline: 'No exceptions recorded', detail, reservations };
  }

  // Counted from the list under it, so that the two always agree.
  const count = (title: Figure['flags'][number]['title']): number =>
    exceptions.filter(exception => exception.title === title).length;
  const headline = describeFlags({
    mismatchCount: count('Mismatch'),
    damageCount: count('Damage'),
    failedCheckCount: count('Failed check'),
  });
  return { tone: 'wrong', headline, detail, reservations };
}
