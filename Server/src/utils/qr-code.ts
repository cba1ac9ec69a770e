import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { DeviceCode } from '@stowshot/data';

/** In modules, as ISO 18004 asks. */
const QUIET_ZONE = 4;

async function loadWriter() {
  const library = await import('zxing-wasm/writer');
  const { resolve } = createRequire(import.meta.url);
  // Unless it is handed its WebAssembly, the library downloads it.
  const wasm = await readFile(resolve('zxing-wasm/writer/zxing_writer.wasm'));
  library.prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(wasm).buffer },
  });
  return library;
}

let writer: ReturnType<typeof loadWriter> | undefined;

export async function drawQrCode(text: string): Promise<DeviceCode['qr']> {
  const { writeBarcode } = await (writer ??= loadWriter());
  const { symbol, error } = await writeBarcode(text, { format: 'QRCode' });
  if (error) throw new Error(error);

  const { width, data } = symbol;
  let path = '';
  for (const [index, lightness] of data.entries()) {
    const x = QUIET_ZONE + (index % width);
    const y = QUIET_ZONE + Math.floor(index / width);
    if (lightness === 0) path += `M${x} ${y}h1v1h-1z`;
  }
  return { size: width + 2 * QUIET_ZONE, path };
}
