import type { Shipment } from '../model/shipment';

/** How far a draft has come. One that is late is also one of the other two. */
export const STAGES = ['late', 'notStarted', 'started'] as const;
export type Stage = (typeof STAGES)[number];

export function isAtStage(
  { status, dueAt, photoCount }: Shipment,
  stage: Stage,
  now: string,
): boolean {
  if (status !== 'draft') return false;
  if (stage === 'late') return !!dueAt && dueAt < now;
  return stage === (photoCount > 0 ? 'started' : 'notStarted');
}
