import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

import { type Area, element } from './svg';

export type CodeFormat =
  'QRCode' | 'DataMatrix' | 'Code128' | 'GS1-128' | 'Code39';

// Left to itself, the library would fetch its WebAssembly from a CDN.
const wasmFile = createRequire(import.meta.url).resolve(
  'zxing-wasm/writer/zxing_writer.wasm',
);
prepareZXingModule({
  overrides: { wasmBinary: new Uint8Array(readFileSync(wasmFile)).buffer },
});

/** A real code that fills the area. The caller leaves a quiet margin round it. */
export async function barcode(
  content: string,
  format: CodeFormat,
  [x, y, width, height]: Area,
): Promise<string> {
  const { symbol, error } = await writeBarcode(
    content,
    format === 'GS1-128' ? { format: 'Code128', options: 'gs1' } : { format },
  );
  if (error) throw new Error(`${format} cannot hold "${content}": ${error}`);
  const modules = Array.from(symbol.data, (lightness, index) =>
    lightness === 0
      ? `M${index % symbol.width} ${Math.floor(index / symbol.width)}h1v1h-1z`
      : '',
  );
  return element('path', {
    d: modules.join(''),
    fill: '#141414',
    transform: `translate(${x} ${y}) scale(${width / symbol.width} ${height / symbol.height})`,
  });
}
