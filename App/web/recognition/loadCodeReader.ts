import { prepareZXingModule } from 'zxing-wasm/reader';

/** Readies the barcode decoder in this worker. */
export async function loadCodeReader(wasm: Blob): Promise<void> {
  await prepareZXingModule({
    overrides: { wasmBinary: await wasm.arrayBuffer() },
    fireImmediately: true,
  });
}
