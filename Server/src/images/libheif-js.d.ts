declare module 'libheif-js/wasm-bundle.js' {
  import type { MainModule } from 'libheif-js/libheif-wasm/libheif.js';

  const libheif: Omit<MainModule, 'HEAPU8'> & { HEAPU8: Uint8Array };
  export default libheif;
}
