import runtime from 'onnxruntime-web/ort-wasm-simd-threaded.wasm?url';
import { detector, dictionary, recogniser } from 'virtual:reader-weights';
import codeReader from 'zxing-wasm/reader/zxing_reader.wasm?url';

import { isOnlyTab } from '../versions/openTabs';

// Smallest first, so that codes can be scanned soonest.
const ADDRESSES = { codeReader, dictionary, detector, recogniser, runtime };
type FileName = keyof typeof ADDRESSES;

// Apart from the service worker's cache, so that the screens work offline without waiting for these 30 MB.
const CACHE_NAME = 'stowshot-recognition';

/** The lock keeps two tabs, or a download and a first use, from fetching a file twice. */
async function fetchOnce(address: string): Promise<Response> {
  return navigator.locks.request(address, async () => {
    const cache = await caches.open(CACHE_NAME);
    if (!(await cache.match(address))) await cache.add(address);
    return (await cache.match(address)) ?? Response.error();
  });
}

export async function loadFile(name: FileName): Promise<Blob> {
  return (await fetchOnce(ADDRESSES[name])).blob();
}

async function dropAllBut(addresses: string[]): Promise<void> {
  const cache = await caches.open(CACHE_NAME);
  for (const request of await cache.keys()) {
    if (!addresses.some(address => request.url.endsWith(address)))
      await cache.delete(request);
  }
}

/** Fetches the files that this browser lacks, and drops those of versions that no tab runs. */
export async function downloadFiles(): Promise<void> {
  const addresses = Object.values(ADDRESSES);
  if (await isOnlyTab()) await dropAllBut(addresses);
  for (const address of addresses) await fetchOnce(address);
}
