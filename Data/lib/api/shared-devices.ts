import * as z from 'zod';

import { i18n } from '../language/i18n';
import { LIMITS } from '../limits';
import { countSchema, daySchema, idSchema } from '../model/fields';
import { ownLanguageSchema } from '../model/language';
import {
  deviceCodeSchema,
  deviceFieldsSchema,
  rosterSchema,
  sharedDeviceSchema,
} from '../model/shared-device';
import {
  displayNameSchema,
  mailedCodeSchema,
  placeEditSchema,
  sessionSchema,
  userSchema,
} from '../model/user';
import {
  firstPinSchema,
  newPinSchema,
  pinEventSchema,
  pinSchema,
  workerSchema,
} from '../model/worker';
import {
  byId,
  chosenId,
  type Endpoint,
  noInput,
  queryIdsSchema,
} from './endpoint';

export const sharedDeviceEndpoints = {
  listDevices: {
    method: 'get',
    path: '/devices',
    access: 'admin',
    summary: 'Shared devices, newest first',
    input: noInput,
    reply: z.object({ items: z.array(sharedDeviceSchema) }),
  },
  createDevice: {
    method: 'post',
    path: '/devices',
    access: 'admin',
    summary: 'Make the one-time code of a new shared device, or replace it',
    input: deviceFieldsSchema.extend(chosenId),
    reply: deviceCodeSchema,
    status: 201,
  },
  updateDevice: {
    method: 'patch',
    path: '/devices/:id',
    access: 'admin',
    summary: "Change a shared device's name or site",
    input: byId.extend(deviceFieldsSchema.partial().shape),
    reply: sharedDeviceSchema,
  },
  revokeDevice: {
    method: 'post',
    path: '/devices/:id/revoke',
    access: 'admin',
    summary: 'Shut a shared device out for good',
    input: byId,
    reply: sharedDeviceSchema,
  },
  enrolDevice: {
    method: 'post',
    path: '/auth/enrol',
    access: 'anyone',
    summary: "Exchange a shared device's code for its tokens",
    // The device makes up `attemptId`, which lets it, and no other, use the code again after a lost reply.
    input: z.object({ code: mailedCodeSchema, attemptId: idSchema }),
    reply: sessionSchema,
  },
  checkIn: {
    method: 'post',
    path: '/device/check-in',
    access: 'device',
    summary: 'Say how many photos wait, and learn who may work',
    input: z.object({
      photosHeld: countSchema(() => i18n.t('Photos held'), 1_000_000, 0),
    }),
    reply: rosterSchema,
  },
  unlockDevice: {
    method: 'post',
    path: '/device/unlock',
    access: 'device',
    summary: "Check a worker's PIN, and perhaps change it",
    input: z
      .object({
        personId: idSchema,
        pin: pinSchema,
        newPin: newPinSchema.optional(),
      })
      .refine(({ pin, newPin }) => pin !== newPin, {
        path: ['newPin'],
        error: () => i18n.t('The new PIN must differ from the old one'),
      }),
    reply: workerSchema,
  },
  setWorkerLanguage: {
    method: 'put',
    path: '/device/language',
    access: 'device',
    summary: 'Change the language of a worker who has unlocked this device',
    input: z.object({ personId: idSchema, language: ownLanguageSchema }),
    reply: userSchema.pick({ language: true }),
  },
  addWorkers: {
    method: 'post',
    path: '/workers',
    access: 'admin',
    summary: 'Add operators who have no e-mail address; all or none',
    input: z.object({
      ...chosenId,
      names: z
        .array(displayNameSchema, {
          error: () => i18n.t('Names must be a list'),
        })
        .min(1, { error: () => i18n.t('Enter at least one name') })
        .max(LIMITS.workersAtOnce, {
          error: () =>
            i18n.t('At most {most} people can be added at once', {
              most: LIMITS.workersAtOnce,
            }),
        }),
      lastDay: daySchema.nullable().optional(),
      language: ownLanguageSchema.optional(),
      homeSiteId: placeEditSchema.shape.homeSiteId,
    }),
    reply: z.object({ items: z.array(firstPinSchema) }),
    status: 201,
  },
  resetPin: {
    method: 'post',
    path: '/users/:id/pin',
    access: 'admin',
    summary: 'Give an operator or admin a new first PIN',
    input: byId,
    reply: firstPinSchema,
  },
  removePin: {
    method: 'delete',
    path: '/users/:id/pin',
    access: 'admin',
    summary: "Take a member's PIN away",
    input: byId,
    reply: userSchema,
  },
  listPinEvents: {
    method: 'get',
    path: '/users/:id/pin-history',
    access: 'admin',
    summary: "Who gave, printed and chose a member's PINs, newest first",
    input: byId,
    reply: z.object({ items: z.array(pinEventSchema) }),
  },
  getPinSlips: {
    method: 'get',
    path: '/pin-slips.pdf',
    access: 'admin',
    summary: 'The first PINs that are not yet changed, as slips to cut out',
    input: z.object({
      ids: queryIdsSchema(() =>
        i18n.t('At most {most} people can be named at once', {
          most: LIMITS.pageRows,
        }),
      ).optional(),
    }),
    fileType: 'application/pdf',
  },
} as const satisfies Record<string, Endpoint>;
