import type { Finding } from '@stowshot/data';

interface Size {
  width: number;
  height: number;
}

type Box = Size & { left: number; top: number };

interface CropLayout {
  /** What the crop takes up on screen, once turned. */
  frame: Size;
  /** The opening onto the photo, centred in the frame, before turning. */
  opening: Box;
  /** The whole photo, behind the opening. */
  photo: Box;
}

/** Room round the characters, as a share of their height, so that one that was missed shows too. */
const MARGIN = 0.35;

/** Enlarges a finding's region to fit `room`, upright. */
export function cropLayout(
  { region, turns }: Pick<Finding, 'region' | 'turns'>,
  aspectRatio: number,
  room: Size,
): CropLayout {
  // Lengths are in photo heights until they are scaled.
  const margin = MARGIN * Math.min(region.width * aspectRatio, region.height);
  const across = region.width * aspectRatio + 2 * margin;
  const down = region.height + 2 * margin;
  const [shownAcross, shownDown] =
    turns % 2 === 0 ? [across, down] : [down, across];
  const scale = Math.min(room.width / shownAcross, room.height / shownDown);

  return {
    frame: { width: shownAcross * scale, height: shownDown * scale },
    opening: {
      width: across * scale,
      height: down * scale,
      left: ((shownAcross - across) * scale) / 2,
      top: ((shownDown - down) * scale) / 2,
    },
    photo: {
      width: aspectRatio * scale,
      height: scale,
      left: (margin - region.x * aspectRatio) * scale,
      top: (margin - region.y) * scale,
    },
  };
}
