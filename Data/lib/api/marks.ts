import * as z from 'zod';

import { drawingSchema } from '../drawing/schema';
import { i18n } from '../language/i18n';
import { damageEditSchema } from '../model/damage';
import { byId, type Endpoint } from './endpoint';
import { photoReply } from './photos';

const seenDamage = { was: damageEditSchema.nullable().optional() };
const seenDrawing = {
  was: z.string({ error: () => i18n.t('Was must be text or null') }).nullish(),
};

/** A photo's damage mark and its drawing. */
export const markEndpoints = {
  markDamage: {
    method: 'put',
    path: '/photos/:id/damage',
    access: 'operator',
    forColleagues: true,
    summary:
      'Mark a photo as showing damage, or change the mark; for whoever may tag it. A type or count that is left out stays.',
    input: damageEditSchema.extend({ ...byId.shape, ...seenDamage }),
    reply: photoReply,
  },
  clearDamage: {
    method: 'delete',
    path: '/photos/:id/damage',
    access: 'operator',
    forColleagues: true,
    summary: "Take a photo's damage mark away",
    input: byId.extend(seenDamage),
    reply: photoReply,
  },
  setDrawing: {
    method: 'put',
    path: '/photos/:id/drawing',
    access: 'operator',
    forColleagues: true,
    summary:
      'Lay arrows, rings and lines over a photo, in place of any that it has; for whoever may tag it',
    input: byId.extend({ drawing: drawingSchema, ...seenDrawing }),
    reply: photoReply,
  },
  clearDrawing: {
    method: 'delete',
    path: '/photos/:id/drawing',
    access: 'operator',
    forColleagues: true,
    summary: "Take a photo's drawing away",
    input: byId.extend(seenDrawing),
    reply: photoReply,
  },
} as const satisfies Record<string, Endpoint>;
