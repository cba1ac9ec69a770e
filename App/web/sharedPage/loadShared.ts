import {
  matchLanguage,
  type Problem,
  type SharedShipment,
} from '@stowshot/data';

import { speak } from './speak';

export type Failure = 'ended' | 'paused' | 'mistyped' | 'unreachable';

async function outcomeOf(
  response: Response,
): Promise<SharedShipment | Failure> {
  if (response.ok) return (await response.json()) as SharedShipment;
  if (response.status >= 500) return 'unreachable';
  const { code } = (await response.json()) as Problem;
  if (code === 'link_paused') return 'paused';
  return code === 'link_ended' ? 'ended' : 'mistyped';
}

/**
 * What the link at this path shows. Each call counts as a view. The reply holds sentences, so once the page has
 * started, it changes to the reply's language: the template's, if Stowshot speaks none of the browser's.
 */
export async function loadShared(
  path: string,
  started: Promise<void>,
): Promise<SharedShipment | Failure> {
  try {
    const response = await fetch(`/api${path}`);
    const tag = response.headers.get('Content-Language');
    await started;
    if (tag) await speak(matchLanguage([tag]));
    return await outcomeOf(response);
  } catch {
    return 'unreachable';
  }
}
