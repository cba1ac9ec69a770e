import { type ByteRange, withoutRanges } from '@stowshot/data';

import type { Picture } from '@app/device';

import type { Courier } from '../operation/courier';
import { isCut } from '../operation/uplink';

/** A photo's last bytes are not sent as a piece, but with the request that records the photo. */
export const TAIL_BYTES = 16 * 1024;
/**
 * After a piece has arrived, so many cut requests are repeated at once. Two are under way, and one outage cuts both.
 */
const TRIES_AFTER_HEADWAY = 3;

/**
 * Sends what the server lacks of a photo, and leaves its last bytes to `finish`. While pieces keep arriving, a cut
 * connection is retried at once.
 */
export async function sendPieces<Receipt>(
  picture: Picture,
  photo: { id: string; shipmentId: string; sha256: string; sizeBytes: number },
  {
    call,
    files,
    isRepeat,
    onHeadway,
    onProgress,
    requireWanted,
    uplink,
  }: Courier,
  finish: (tail: ByteRange) => Promise<Receipt>,
): Promise<Receipt> {
  const { sizeBytes } = photo;
  const head = { start: 0, end: sizeBytes - TAIL_BYTES };
  const delivered: ByteRange[] = [];
  const underWay = new Set<ByteRange>();
  const faults: unknown[] = [];
  let spareTries = 0;

  const mayGoOnAfter = (error: unknown): boolean =>
    isCut(error) && spareTries-- > 0;

  const nextGap = (): ByteRange | undefined =>
    faults.length === 0
      ? withoutRanges(head, [...delivered, ...underWay])[0]
      : undefined;

  async function deliver(piece: ByteRange): Promise<void> {
    requireWanted();
    const { received } = await call('uploadPiece', {
      ...photo,
      offset: piece.start,
      image: await files.forUpload(picture, piece),
    });
    delivered.push(piece, { start: 0, end: received });
    onProgress(received / sizeBytes);
  }

  async function deliverNext(mostBytes: number): Promise<number> {
    const gap = nextGap();
    if (!gap) return 0;
    const piece = { ...gap, end: Math.min(gap.end, gap.start + mostBytes) };
    underWay.add(piece);
    await deliver(piece).finally(() => underWay.delete(piece));
    spareTries = TRIES_AFTER_HEADWAY;
    onHeadway();
    return piece.end - piece.start;
  }

  async function keepSending(): Promise<void> {
    while (nextGap()) {
      await uplink.sendPiece(deliverNext).catch((error: unknown) => {
        if (!mayGoOnAfter(error)) faults.push(error);
      });
    }
  }

  // Sends one byte, because the reply says how much of the photo earlier attempts have delivered.
  if (isRepeat) await deliver({ start: 0, end: 1 });
  await Promise.all([keepSending(), keepSending()]);
  if (faults.length > 0) throw faults[0];

  for (;;) {
    try {
      return await finish({ start: head.end, end: sizeBytes });
    } catch (error) {
      if (!mayGoOnAfter(error)) throw error;
    }
  }
}
