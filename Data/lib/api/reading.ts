import * as z from 'zod';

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
          z.enum(
            READING_KINDS,
            'Kinds must be container, booking, seal or door',
          ),
        )
        .min(1, 'Name at least one kind'),
    )
    .optional(),
});

const BACKGROUND = {
  description: 'Nobody is waiting for it yet, so other readings go first.',
};

export const readingEndpoints = {
  readStoredPhoto: {
    method: 'post',
    path: '/photos/:id/ai-ocr',
    access: 'operator',
    workerOptional: true,
    summary: 'Read the numbers in a stored photo',
    input: readingInput.extend({
      ...byId.shape,
      background: z.boolean().default(false).meta(BACKGROUND),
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
      background: switchSchema('background').meta(BACKGROUND),
    }),
    reply: readingSchema,
  },
} as const satisfies Record<string, Endpoint>;
