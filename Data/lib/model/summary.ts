import * as z from 'zod';

import { openEnum, orElse } from '../open-enum';
import { TAG_KINDS } from '../tag-kinds/table';
import { idSchema } from './fields';
import { presentationSchema } from './presentation';

const photoNumbers = z.array(z.int());

const verdictSchema = z.object({
  /** `wrong` if there is an exception, `waiting` if there is only a reservation, and `done` with neither. */
  tone: orElse(z.enum(['done', 'waiting', 'wrong']), 'waiting'),
  headline: z.string(),
  /** What the headline rests on. */
  detail: z.string(),
  /** What is no exception, but must be known before the record is relied on. */
  reservations: z.array(z.string()),
});
export type Verdict = z.infer<typeof verdictSchema>;

export const flagSchema = z.object({ title: z.string(), detail: z.string() });

const exceptionSchema = flagSchema.extend({
  /** The step of the first photo that shows it. */
  stepName: z.string(),
  photoNumbers,
});
export type Exception = z.infer<typeof exceptionSchema>;

const answerSchema = z.object({
  value: z.string(),
  shown: presentationSchema,
  valid: z.boolean(),
  /** It is a failed check, or part of a mismatch. */
  flagged: z.boolean(),
  photoNumbers,
});
export type Answer = z.infer<typeof answerSchema>;

const questionSchema = z.object({
  tagItemId: idSchema,
  kind: openEnum(TAG_KINDS),
  /** With its title: "Return air · Temperature". */
  label: z.string(),
  /** Each distinct value once. Only a check is listed without any. */
  answers: z.array(answerSchema),
});
export type Question = z.infer<typeof questionSchema>;

export const statedNumberSchema = z.object({
  kind: openEnum(TAG_KINDS),
  label: z.string(),
  /** The shipment's own, then those that only its photos carry, such as a second seal. */
  values: z.array(presentationSchema),
  /** "4 more", or empty. */
  more: z.string(),
  remark: z.object({ text: z.string(), isMismatch: z.boolean() }).nullable(),
});
export type StatedNumber = z.infer<typeof statedNumberSchema>;

const stepSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  photoNumbers,
  questions: z.array(questionSchema),
});
export type StepSummary = z.infer<typeof stepSummarySchema>;

/** What a report's first page and a link's page say before the photos. */
export const summarySchema = z.object({
  verdict: verdictSchema,
  exceptions: z.array(exceptionSchema),
  steps: z.array(stepSummarySchema),
});
export type Summary = z.infer<typeof summarySchema>;
