import { chunk } from 'es-toolkit';

import {
  type Answer,
  i18n,
  type Question,
  type StepSummary,
} from '@stowshot/data';

import { COLOUR, GUTTER, TEXT } from '../style';
import type { Box, Canvas } from './boxes';
import { citation, indented, levelled, listing, listRow } from './listing';
import type { Block } from './paginate';
import { valueLines } from './values';

const LABEL = { ...TEXT.body, colour: COLOUR.secondary };
/** Where the columns after the step's name begin. */
const LEFT = { label: 125, answer: 285 };
const CITATION_WIDTH = 62;
/** The width of one character in the monospaced face. */
const CHARACTER_WIDTH = 0.6 * TEXT.number.size;
/** In characters: a longer value stands under its label, where the line is wider. */
const LONGEST_BESIDE_LABEL = 70;
/** More values than this, such as a load's pallet numbers, are set side by side. */
const MOST_BESIDE_LABEL = 4;

type Cells = Box[][];

function longestOf({ answers }: Question): number {
  return Math.max(0, ...answers.map(({ shown }) => shown.text.length));
}

/** How many of a question's answers share a row under its label, or 0 if each stands beside it. */
function answersAbreast(question: Question): number {
  const longest = longestOf(question);
  if (longest > LONGEST_BESIDE_LABEL) return 1;
  if (question.answers.length <= MOST_BESIDE_LABEL) return 0;
  if (longest > 20) return 1;
  return longest > 10 ? 2 : 3;
}

/** Answers side by side. Each citation stands close behind its value, or it would be read as the next one's. */
function* sideBySide(
  canvas: Canvas,
  question: Question,
  abreast: number,
): Generator<Cells> {
  const pitch = (canvas.body.width - LEFT.label) / abreast;
  const usualWidth = longestOf(question) * CHARACTER_WIDTH;
  for (const row of chunk(question.answers, abreast))
    yield row.flatMap((answer, index) => {
      const left = LEFT.label + index * pitch;
      const lines = valueLines(
        canvas,
        question.kind,
        answer,
        pitch - CITATION_WIDTH,
      );
      const used =
        Math.max(usualWidth, ...lines.map(line => line.width)) + GUTTER / 2;
      const place = { left: left + used, width: pitch - used - GUTTER };
      return [
        indented(lines, left),
        citation(canvas, answer.photoNumbers, place),
      ];
    });
}

function unanswered({ type, body }: Canvas): Cells {
  const style = { ...TEXT.body, colour: COLOUR.warning };
  const lines = type.label(
    i18n.t('Not answered'),
    style,
    body.width - LEFT.answer,
  );
  return [indented(lines, LEFT.answer)];
}

function* questionRows(canvas: Canvas, question: Question): Generator<Cells> {
  const right = canvas.body.width;
  const answerCells = (answer: Answer, left: number): Cells => [
    indented(
      valueLines(canvas, question.kind, answer, right - left - CITATION_WIDTH),
      left,
    ),
    citation(canvas, answer.photoNumbers, { right, width: CITATION_WIDTH - 2 }),
  ];
  const label = (end: number): Box[] =>
    indented(
      canvas.type.paragraph(question.label, LABEL, end - LEFT.label),
      LEFT.label,
    );

  const abreast = answersAbreast(question);
  if (abreast === 0) {
    const [first = unanswered(canvas), ...others] = question.answers.map(
      answer => answerCells(answer, LEFT.answer),
    );
    yield [label(LEFT.answer - GUTTER), ...first];
    yield* others;
    return;
  }
  yield [label(right)];
  if (abreast > 1) yield* sideBySide(canvas, question, abreast);
  else
    for (const answer of question.answers)
      yield answerCells(answer, LEFT.label);
}

/** What stands beside a step without answers. */
function photosOnly(canvas: Canvas, { photoNumbers }: StepSummary): Box[] {
  const right = canvas.body.width;
  if (photoNumbers.length > 0)
    return citation(canvas, photoNumbers, { right, width: right });
  const note = canvas.type.line(i18n.t('Not photographed'), TEXT.small);
  return [levelled(note, right - note.width)];
}

function* stepRows(canvas: Canvas, step: StepSummary): Generator<Block[]> {
  let name = canvas.type.paragraph(
    step.name,
    TEXT.bodyStrong,
    LEFT.label - GUTTER,
  );
  if (step.questions.length === 0)
    yield listRow(canvas, [name, photosOnly(canvas, step)]);

  for (const question of step.questions) {
    // Each row waits for the next, because only a question's last has a rule under it.
    let waiting: Cells | undefined;
    for (const cells of questionRows(canvas, question)) {
      if (waiting) yield listRow(canvas, waiting, null);
      waiting = [name, ...cells];
      name = [];
    }
    const endsStep = question === step.questions.at(-1);
    if (waiting) yield listRow(canvas, waiting, endsStep ? 0 : LEFT.label);
  }
}

function* rowsOf(
  canvas: Canvas,
  steps: readonly StepSummary[],
): Generator<Block[]> {
  for (const step of steps) yield* stepRows(canvas, step);
}

/** Every answer once, by step, each with the photos that carry it. */
export function answerList(
  canvas: Canvas,
  steps: readonly StepSummary[],
): Generator<Block[]> {
  return listing(canvas, i18n.t('Checklist'), rowsOf(canvas, steps));
}
