import type {
  Answer,
  Exception,
  Question,
  StepSummary,
  Summary,
} from '../model/summary';
import {
  NUMBER_FIELDS,
  NUMBER_KINDS,
  type NumberKind,
  toNumberKey,
} from '../numbers';
import { rulesOf } from '../tag-kinds/table';
import {
  abridgeNumbers,
  type NumberRemark,
  numberRemark,
} from './expectation-wording';
import type { Expecting } from './expectations';
import type { Chapter, Figure } from './figures';
import { columnsOfStep, type ReportColumn } from './reports';
import { titledLabel } from './tag-titles';
import { verdictOf, type VerdictSources } from './verdict';

interface StatedNumber {
  kind: NumberKind;
  /** The shipment's own, then those that only its photos carry, such as a second seal. */
  values: string[];
  /** "4 more", or empty. */
  more: string;
  remark: NumberRemark | null;
}

/** Those of a shipment's three numbers of which there is something to say. */
export function statedNumbers(shipment: Expecting): StatedNumber[] {
  return NUMBER_KINDS.map(kind => {
    const own = shipment[NUMBER_FIELDS[kind]];
    const others = (shipment.foundNumbers?.[kind] ?? []).filter(
      value => toNumberKey(value) !== toNumberKey(own ?? ''),
    );
    return {
      kind,
      ...abridgeNumbers(own ? [own, ...others] : others),
      remark: numberRemark(shipment, kind),
    };
  }).filter(({ values }) => values.length > 0);
}

/** Mismatches first, each once however many photos show it. The others follow photo by photo. */
function exceptionsOf(figures: readonly Figure[]): Exception[] {
  const mismatches = new Map<string, Exception>();
  const others: Exception[] = [];
  for (const { number, step, flags } of figures) {
    for (const { tagItemId = '', ...flag } of flags) {
      const found = { ...flag, stepName: step.name, photoNumbers: [number] };
      const known = mismatches.get(tagItemId + flag.detail);
      if (flag.title !== 'Mismatch') others.push(found);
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
    for (const { tagItemId, column, value, valid, flagged } of tags) {
      const answers = asked.get(tagItemId)?.[1] ?? new Map<string, Answer>();
      asked.set(tagItemId, [column, answers]);
      const known = answers.get(value);
      if (known) known.photoNumbers.push(number);
      else
        answers.set(value, { value, valid, flagged, photoNumbers: [number] });
    }
  }
  const questions = [...asked.values()].flatMap(
    ([{ item, step: home, archived }, answers]): Question[] =>
      answers.size > 0 || (rulesOf(item.kind).listedUnanswered && !archived)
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
  const findings = {
    exceptions: exceptionsOf(figures),
    steps: chapters.map(summariseStep),
  };
  return { ...findings, verdict: verdictOf(sources, chapters, findings) };
}
