import type { Handlers } from '../../http/handler';
import { transact } from '../../http/transactions';
import type { Services } from '../../services';
import { setSessionCookie } from '../accounts/cookie';
import type { Tokens } from '../accounts/tokens';
import { saveMember } from '../users/queries';
import {
  createDevice,
  enrolDevice,
  listDevices,
  revokeDevice,
  saveDevice,
} from './devices';
import { requireDoer } from './doer';
import { addWorkers, removePin, resetPin } from './first-pins';
import { listPinEvents } from './pin-history';
import { checkIn } from './roster';
import { printSlips } from './slips';
import { unlock } from './unlock';

/** Routes that take or give a PIN or a code have their own transaction, so that no Idempotency-Key can store it. */
export function sharedDeviceRoutes(
  services: Services,
  tokens: Tokens,
): Handlers<
  | 'listDevices'
  | 'createDevice'
  | 'updateDevice'
  | 'revokeDevice'
  | 'enrolDevice'
  | 'checkIn'
  | 'unlockDevice'
  | 'setWorkerLanguage'
  | 'addWorkers'
  | 'resetPin'
  | 'removePin'
  | 'listPinEvents'
  | 'getPinSlips'
> {
  const { settings, limits } = services;
  return {
    listDevices: async ({ db }) => ({ items: await listDevices(db) }),
    createDevice: {
      ownTransaction: ({ db, input }) => createDevice(db, settings, input),
    },
    updateDevice: ({ db, input }) => saveDevice(db, input.id, input),
    revokeDevice: ({ db, input }) => revokeDevice(db, input.id),

    async enrolDevice({ db, input, request, response }) {
      const session = await limits.attempt(
        'code',
        { address: request.ip },
        () => enrolDevice(db, tokens, input),
      );
      setSessionCookie(response, settings, session.refreshToken);
      return session;
    },
    checkIn,
    unlockDevice: {
      ownTransaction(context) {
        const { orgId, id } = context.user;
        const source = {
          account: `${orgId} ${id}`,
          sharer: context.input.personId,
        };
        return limits.attempt('pin', source, () => unlock(context, settings));
      },
    },
    async setWorkerLanguage(context) {
      const { personId, language } = context.input;
      const worker = await requireDoer(context, personId);
      await saveMember(context.db, worker.id, { language });
      return { language };
    },

    addWorkers: {
      ownTransaction: context =>
        transact(context, async db => ({
          items: await addWorkers({ ...context, db }, settings, context.input),
        })),
    },
    resetPin: {
      ownTransaction: context =>
        transact(context, db =>
          resetPin({ ...context, db }, settings, context.input.id),
        ),
    },
    removePin: context => removePin(context, context.input.id),
    listPinEvents: async context => ({ items: await listPinEvents(context) }),
    getPinSlips: context => printSlips(context, services),
  };
}
