import type { InferenceSession, Tensor } from 'onnxruntime-common';

import type { Field } from '../picture/blobs';
import type { Tile } from '../picture/tile';

/** The module onnxruntime-node or onnxruntime-web. */
export interface Runtime {
  InferenceSession: typeof InferenceSession;
  Tensor: typeof Tensor;
}

/** Both networks answer a tile with a table of probabilities. */
export type Network = (tile: Tile) => Promise<Field>;

const LOG_ERRORS_ONLY = 3;

export async function loadNetwork(
  runtime: Runtime,
  weights: Uint8Array,
  threads: number,
): Promise<Network> {
  const session = await runtime.InferenceSession.create(weights, {
    intraOpNumThreads: threads,
    // By default a thread spins while it waits, which on a busy server more than doubles the processor time.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
    // Hardly two tiles are of one size, so a memory plan for each size would only pile up.
    enableMemPattern: false,
    logSeverityLevel: LOG_ERRORS_ONLY,
  });
  return async ({ planes, width, height }) => {
    const x = new runtime.Tensor('float32', planes, [1, 3, height, width]);
    const [output] = Object.values(await session.run({ x }));
    if (!(output?.data instanceof Float32Array))
      throw new TypeError('These are not PaddleOCR weights');
    const [rows = 0, columns = 0] = output.dims.slice(-2);
    return { values: output.data, width: columns, height: rows };
  };
}
