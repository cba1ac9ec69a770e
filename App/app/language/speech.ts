// The one language that the app speaks at a time. `i18n.t` follows it at once, and hooks.tsx has the screens redrawn.
import { type Language, loadLanguage, takeLanguageFrom } from '@stowshot/data';

import type { Languages } from '@app/device';
import { catalogues } from '@app/locales';

const RETRY_MS = 10_000;

export interface Speech {
  language: Language;
  /** It is wanted but could not be fetched, so English stands in. */
  missing?: Language;
}

const learnt = new Set<Language>(['en']);
const listeners = new Set<() => void>();
let speech: Speech = { language: 'en' };
let wanted: Language = 'en';
let retry: ReturnType<typeof setTimeout> | undefined;

export const presentSpeech = (): Speech => speech;

export function watchSpeech(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Makes a language ready to be spoken. False if it could not be fetched. */
export async function learn(
  language: Language,
  device: Languages,
): Promise<boolean> {
  if (learnt.has(language)) return true;
  try {
    // First, because a browser may never again import a file that it once failed to.
    await device.download?.(language);
    await loadLanguage(language, catalogues);
    learnt.add(language);
    return true;
  } catch {
    return false;
  }
}

function changeSpeech(next: Speech, device: Languages): void {
  if (next.language === speech.language && next.missing === speech.missing)
    return;
  speech = next;
  takeLanguageFrom(() => next.language);
  device.declare?.(next.language);
  for (const listener of listeners) listener();
}

/** A language that has been learnt is spoken before this returns. One that cannot be fetched is tried again and again. */
export async function speak(
  language: Language,
  device: Languages,
): Promise<void> {
  wanted = language;
  const isReady = learnt.has(language) || (await learn(language, device));
  if (wanted !== language) return;
  clearTimeout(retry);
  if (isReady) return changeSpeech({ language }, device);
  changeSpeech({ language: 'en', missing: language }, device);
  retry = setTimeout(() => void speak(wanted, device), RETRY_MS);
}
