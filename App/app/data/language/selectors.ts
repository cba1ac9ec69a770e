import { knownLanguage, type Language, matchLanguage } from '@stowshot/data';

import type { Languages } from '@app/device';
import type { RootState } from '@app/redux';

import { listedWorker } from '../crew/slice';

/** What the person at the device has chosen. On a shared one that is the worker, from their PIN screen on. */
export function selectOwnLanguage(state: RootState): Language | undefined {
  const { session, visit, crew, language, pinAsked } = state;
  if (!session.user?.isDevice) return knownLanguage(session.user?.language);
  if (visit.isPresent) return knownLanguage(visit.admin?.language);
  const worker = listedWorker(crew, crew.workerId ?? pinAsked.workerId);
  if (!worker) return undefined;
  const { [worker.id]: chosen = worker.language } = language.unsent;
  return knownLanguage(chosen);
}

export function selectDeviceLanguage(
  state: RootState,
  device: Languages,
): Language {
  return (
    knownLanguage(state.language.ofDevice) ?? matchLanguage(device.preferred())
  );
}
