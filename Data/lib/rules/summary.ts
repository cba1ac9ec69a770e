import type {
  Answer,
  Question,
  StatedNumber,
  StepSummary,
  Summary,
} from '../model/summary';
import {
  NUMBER_FIELDS,
  NUMBER_KINDS,
  NUMBER_LABELS,
  toNumberKey,
} from '../numbers';
import { rulesOf, type TagKind } from '../tag-kinds/table';
import { abridgeNumbers, numberRemark } from './expectation-wording';
import type { Expecting } from './expectations';
import type { Chapter, Figure } from './figures';
import { PLATE_LABEL, platesOf } from './plates';
import { columnsOfStep, type ReportColumn } from './reports';
import { titledLabel } from './tag-titles';
import { presentTag } from './tag-values';
import {
  type FlaggedException,
  verdictOf,
  type VerdictSources,
} from './verdict';

function stated(
  kind: TagKind,
  found: string[],
): Pick<StatedNumber, 'kind' | 'values' | 'more'> {
  const { values, more } = abridgeNumbers(found);
  return {
    kind,
    more,
    values: values.map(value => presentTag({ kind }, { value })),
  };
}

/** Those of a shipment's three numbers of which there is something to say. Without a container, its plates lead. */
export function statedNumbers(shipment: Expecting): StatedNumber[] {
  const numbers = NUMBER_KINDS.map(kind => {
    const own = shipment[NUMBER_FIELDS[kind]];
    const others = (shipment.foundNumbers?.[kind] ?? []).filter(
      value => toNumberKey(value) !== toNumberKey(own ?? ''),
    );
    return {
      ...stated(kind, own ? [own, ...others] : others),
      label: NUMBER_LABELS[kind](),
      remark: numberRemark(shipment, kind),
    };
  }).filter(({ values }) => values.length > 0);
  const plates = platesOf(shipment);
  return plates.length === 0 || numbers[0]?.kind === 'container'
    ? numbers
    : [
        { ...stated('plate', plates), label: PLATE_LABEL(), remark: null },
        ...numbers,
      ];
}

/** Mismatches first, each once however many photos show it. The others follow photo by photo. */
function exceptionsOf(figures: readonly Figure[]): FlaggedException[] {
  const mismatches = new Map<string, FlaggedException>();
  const others: FlaggedException[] = [];
  for (const { number, step, flags } of figures) {
    for (const { tagItemId = '', ...flag } of flags) {
      const found = { ...flag, stepName: step.name, photoNumbers: [number] };
      const known = mismatches.get(tagItemId + flag.detail);
      if (flag.kind !== 'mismatch') others.push(found);
      else if (known) known.photoNumbers.push(number);
      else mismatches.set(tagItemId + flag.detail, found);
    }
  }
  return [...mismatches.values(), ...others];
}

function summariseStep({ step, figures }: Chapter): StepSummary {
  const asked = new Map<string, [ReportColumn, Map<string, Answer>]>(
    columnsOfStep(step).map(column => [column.item.id, [column, new Map()]]),
  );
  for (const { number, tags } of figures) {
    for (const { tagItemId, column, value, shown, valid, flagged } of tags) {
      const answers = asked.get(tagItemId)?.[1] ?? new Map<string, Answer>();
      asked.set(tagItemId, [column, answers]);
      // The same characters can mean two quantities, and the same name can stand under two signatures.
      const key = JSON.stringify([shown, valid, flagged]);
      const known = answers.get(key);
      if (known) known.photoNumbers.push(number);
      else
        answers.set(key, {
          value,
          shown,
          valid,
          flagged,
          photoNumbers: [number],
        });
    }
  }
  const questions = [...asked.values()].flatMap(
    ([{ item, step: home, archived }, answers]): Question[] =>
      answers.size > 0 || (rulesOf(item.kind).tallied && !archived)
        ? [
            {
              tagItemId: item.id,
              kind: item.kind,
              label: titledLabel(home, item),
              answers: [...answers.values()],
            },
          ]
        : [],
  );
  const photoNumbers = figures.map(figure => figure.number);
  return { id: step.id, name: step.name, photoNumbers, questions };
}

/** The verdict, the exceptions and every answer once, by step. */
export function summarise(
  sources: VerdictSources,
  chapters: readonly Chapter[],
): Summary {
  const figures = chapters.flatMap(chapter => chapter.figures);
  const exceptions = exceptionsOf(figures);
  const steps = chapters.map(summariseStep);
  return {
    exceptions: exceptions.map(({ kind, ...exception }) => exception),
    steps,
    verdict: verdictOf(sources, chapters, exceptions, steps),
  };
}
