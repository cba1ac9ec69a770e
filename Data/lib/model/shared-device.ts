import * as z from 'zod';

import { i18n } from '../language/i18n';
import { openEnum } from '../open-enum';
import { idSchema, instantSchema, lineSchema } from './fields';
import { workerSchema } from './worker';

export const deviceFieldsSchema = z.object({
  name: lineSchema(() => i18n.t('Device name'), 60),
  siteId: idSchema.nullable().optional(),
});

export const sharedDeviceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    siteId: idSchema.nullable(),
    /** It is `waiting` until its code is scanned. */
    status: openEnum(['waiting', 'enrolled', 'signed_out', 'revoked']),
    createdAt: instantSchema,
    lastHeardAt: instantSchema.nullable(),
    /** The photos that it had not sent when it was last heard from. */
    photosHeld: z.int().nullable(),
    /** When it was signed out or revoked. */
    endedAt: instantSchema.nullable(),
  })
  .meta({ id: 'SharedDevice' });
export type SharedDevice = z.infer<typeof sharedDeviceSchema>;

export const deviceCodeSchema = z.object({
  device: sharedDeviceSchema,
  url: z.string(),
  expiresAt: instantSchema,
  /** `url` as a QR code: the SVG path of its dark modules, in a square that includes the quiet zone. */
  qr: z.object({ size: z.int(), path: z.string() }),
});
export type DeviceCode = z.infer<typeof deviceCodeSchema>;

/** What a shared device needs to ask "Who is working?". */
export const rosterSchema = z.object({
  device: sharedDeviceSchema,
  organisationName: z.string(),
  siteName: z.string().nullable(),
  /** In which last days end on this device. */
  timeZone: z.string(),
  workers: z.array(workerSchema),
});
export type Roster = z.infer<typeof rosterSchema>;
