// A job is a shipment as another system knows it: by that system's own number, and with names in place of ids.
import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { openEnum } from '../open-enum';
import { conflictSchema } from '../problems';
import { TOO_MANY_EXPECTED } from './expectation';
import {
  idSchema,
  lineSchema,
  optionalLineSchema,
  WAS_NOT_AN_OBJECT,
} from './fields';
import { shipmentFieldsSchema, shipmentSchema } from './shipment';

/** No longer than a reference, since it is the reference of a job that has no other. */
export const jobNoSchema = lineSchema(
  () => i18n.t('Job number'),
  LIMITS.referenceLength,
);

const nameSchema = optionalLineSchema(() => i18n.t('Name'), 200).nullish();

/** Since a job's fields are optional, one that is misspelt would otherwise leave its value unchecked at the dock. */
function onlyFields<Shape extends z.ZodRawShape>(
  shape: Shape,
): z.ZodObject<Shape, z.core.$strict> {
  return z.strictObject(shape, {
    error: issue =>
      issue.code === 'unrecognized_keys'
        ? i18n.t('A job has no field called “{name}”', {
            name: String(issue.keys[0]),
          })
        : undefined,
  });
}

const jobExpectationSchema = onlyFields({
  tag: nameSchema.meta({ description: 'The tag’s label.' }),
  tagItemId: idSchema.nullish(),
  value: optionalLineSchema(
    () => i18n.t('An expected value'),
    LIMITS.expectedValueLength,
  ).nullable(),
}).refine(({ tag, tagItemId }) => !tag !== !tagItemId, {
  error: () => i18n.t('An expected value needs either a tag or a tagItemId'),
});
export type JobExpectation = z.infer<typeof jobExpectationSchema>;

/** A field that is left out stays as it is, and so does a reference or master that is null. */
export const jobSchema = onlyFields({
  ...shipmentFieldsSchema.shape,
  jobNo: jobNoSchema,
  reference: shipmentFieldsSchema.shape.reference.nullish(),
  customer: nameSchema.meta({ description: 'A name, in place of customerId.' }),
  site: nameSchema.meta({ description: 'A name, in place of siteId.' }),
  master: nameSchema.meta({ description: 'A name, in place of masterId.' }),
  masterId: idSchema.nullish(),
  expected: z
    .array(jobExpectationSchema, {
      error: () => i18n.t('Expected must be a list'),
    })
    .max(LIMITS.expectedValues, { error: TOO_MANY_EXPECTED })
    .optional()
    .meta({ description: 'All the values that the job expects of tags.' }),
  was: z
    .record(z.string(), z.string().nullable(), WAS_NOT_AN_OBJECT)
    .optional()
    .meta({
      description:
        'To replace a person’s value: its `stored`, by `field`, from `conflicts` or `kept`.',
    }),
  shipmentId: idSchema.nullish().meta({
    description: 'A draft that has no job number yet, and is to get this one.',
  }),
});
export type Job = z.infer<typeof jobSchema>;

export const jobReplySchema = z.object({
  outcome: openEnum(['created', 'updated', 'unchanged']),
  shipment: shipmentSchema,
  kept: z.array(conflictSchema).meta({
    description:
      'Values that a person has set, and that stay because the job says nothing new of them.',
  }),
});
