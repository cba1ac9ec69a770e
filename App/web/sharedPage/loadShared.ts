import type { Problem, SharedShipment } from '@stowshot/data';

export type Failure = 'ended' | 'paused' | 'mistyped' | 'unreachable';

/** What the link at this path shows. Each call counts as a view. */
export async function loadShared(
  path: string,
): Promise<SharedShipment | Failure> {
  try {
    const response = await fetch(`/api${path}`);
    if (response.ok) return (await response.json()) as SharedShipment;
    if (response.status >= 500) return 'unreachable';
    const { code } = (await response.json()) as Problem;
    if (code === 'link_paused') return 'paused';
    return code === 'link_ended' ? 'ended' : 'mistyped';
  } catch {
    return 'unreachable';
  }
}
