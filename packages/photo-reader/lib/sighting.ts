import { clamp } from 'es-toolkit';

import type { Finding } from '@stowshot/data';

import { type Box, enclose, QUARTER_TURN } from './picture/box';

/** Where a number stands. */
export interface Place {
  /** Angled so that its characters are upright. */
  box: Box;
  /** The height of one line or stacked character: the measure of prominence. */
  size: number;
}

export interface Sighting extends Place {
  value: string;
}

export function toFinding<Kind>(
  kind: Kind,
  { value, box }: Sighting,
  photo: Box,
): Omit<Finding, 'kind'> & { kind: Kind } {
  const { x, y, width, height } = enclose([box], 0);
  const left = clamp((x - width / 2) / photo.width, 0, 1);
  const right = clamp((x + width / 2) / photo.width, 0, 1);
  const top = clamp((y - height / 2) / photo.height, 0, 1);
  const bottom = clamp((y + height / 2) / photo.height, 0, 1);
  return {
    kind,
    value,
    region: { x: left, y: top, width: right - left, height: bottom - top },
    turns: -Math.round(box.angle / QUARTER_TURN) & 3,
  };
}
