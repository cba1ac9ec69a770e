import * as z from 'zod';

import { i18n } from '../language/i18n';
import { READING_KINDS, readingSchema } from '../model/reading';
import { byId, type Endpoint, switchSchema } from './endpoint';

const readingInput = z.object({
  kinds: z
    .string()
    .meta({
      description:
        'What is wanted, with commas between: container, booking, seal, door. The three numbers if left out.',
    })
    .transform((list): string[] => list.toLowerCase().match(/[a-z]+/g) ?? [])
    .pipe(
      z
        .array(
          z.enum(READING_KINDS, {
            error: () =>
              i18n.t('Kinds must be container, booking, seal or door'),
          }),
        )
        .min(1, { error: () => i18n.t('Name at least one kind') }),
    )
    .optional(),
});

const asBackground = <Schema extends z.ZodType>(schema: Schema): Schema =>
  schema.meta({
    description: 'Nobody is waiting for it yet, so other readings go first.',
  });

export const readingEndpoints = {
  readStoredPhoto: {
    method: 'post',
    path: '/photos/:id/ai-ocr',
    access: 'operator',
    workerOptional: true,
    summary: 'Read the numbers in a stored photo',
    input: readingInput.extend({
      ...byId.shape,
      background: asBackground(z.boolean().default(false)),
    }),
    reply: readingSchema,
  },
  readImage: {
    method: 'post',
    path: '/ai-ocr',
    access: 'operator',
    workerOptional: true,
    summary: 'Read the numbers in an image, storing nothing',
    takesImage: true,
    input: readingInput.extend({
      background: asBackground(switchSchema('background')),
    }),
    reply: readingSchema,
  },
} as const satisfies Record<string, Endpoint>;
