import {
  type ByteRange,
  type CallInput,
  type CallOptions,
  type ProblemCode,
  ProblemError,
  type Reply,
} from '@stowshot/data';

import type { Picture } from '@app/device';

import type { Courier } from '../operation/courier';
import { sendPieces, TAIL_BYTES } from './sendPieces';

type Fields = Omit<CallInput<'uploadPhoto'>, 'image'> &
  Record<'id' | 'sha256', string>;
type Receipt = Reply<'uploadPhoto'>;

/** A photo up to this size goes in one request on any link, until that has failed this often. */
const SMALL_BYTES = 256 * 1024;
const SMALL_TRIES = 3;

/**
 * After these refusals of a piece the photo is sent whole, as to a backend that lacks the route or a proxy that limits
 * it.
 */
const NO_PIECES: ProblemCode[] = ['not_found', 'invalid', 'too_large'];

/** Sends a photo in one request where that is quick, and otherwise in pieces. Both end in the same receipt. */
export async function sendPhoto(
  picture: Picture,
  fields: Fields,
  courier: Courier,
): Promise<Receipt> {
  const { call, failures, files, isRepeat, onProgress, uplink } = courier;
  const { id, shipmentId, sha256 } = fields;
  const sizeBytes = await files.sizeOf(picture);

  async function post(
    tail?: ByteRange,
    options?: CallOptions,
  ): Promise<Receipt> {
    await uplink.giveWay();
    courier.requireWanted();
    const image = await files.forUpload(picture, tail);
    const input = { ...fields, offset: tail?.start, image };
    return call('uploadPhoto', input, options);
  }
  const postWhole = (signal?: AbortSignal): Promise<Receipt> =>
    post(undefined, { onProgress, signal });

  if (sizeBytes <= (failures < SMALL_TRIES ? SMALL_BYTES : TAIL_BYTES))
    return postWhole();
  const receipt = !isRepeat && (await uplink.tryWhole(sizeBytes, postWhole));
  if (receipt) return receipt;

  let isFinishing = false;
  try {
    const photo = { id, shipmentId, sha256, sizeBytes };
    return await sendPieces(picture, photo, courier, tail => {
      isFinishing = true;
      return post(tail);
    });
  } catch (error) {
    const code = error instanceof ProblemError && error.problem.code;
    if (isFinishing || !code || !NO_PIECES.includes(code)) throw error;
    // If it is the shipment that was not found, this says so without the whole file.
    await call('getShipment', { id: shipmentId });
    return postWhole();
  }
}
