import { randomUUID } from 'node:crypto';

import type { CallInput, Session } from '@stowshot/data';

import { apiClient, type Call } from '../api-client';
import { demoId } from './shipments';

export const DEMO_PIN = '246813';

/** Has an admin make a code, and a device scan it. */
export async function enrolShared(
  serverUrl: string,
  admin: Call,
  fields: CallInput<'createDevice'>,
): Promise<Session & { call: Call }> {
  const { url } = await admin('createDevice', fields);
  const session = await apiClient(serverUrl)('enrolDevice', {
    code: url,
    attemptId: randomUUID(),
  });
  return { ...session, call: apiClient(serverUrl, session.accessToken) };
}

/** Adds, once, two people without e-mail, and the handheld on which they have chosen their PIN. */
export async function addCrew(serverUrl: string, admin: Call): Promise<void> {
  const { items } = await admin('addWorkers', {
    id: demoId('Crew'),
    names: ['Demo Loader', 'Demo Checker'],
  });
  if (items.every(({ pin }) => !pin)) return;
  const { call } = await enrolShared(serverUrl, admin, { name: 'Handheld 1' });
  for (const { user, pin } of items) {
    if (pin)
      await call('unlockDevice', { personId: user.id, pin, newPin: DEMO_PIN });
  }
  await call('checkIn', { photosHeld: 0 });
}
