// A Blob's bytes stay on the native side, and JavaScript holds only their id.
import { randomUUID } from 'node:crypto';

const blobs = new Map();

export function storeBlob(bytes, blobId = randomUUID()) {
  blobs.set(blobId, bytes);
  return { blobId, offset: 0, size: bytes.length };
}

export const bytesOf = ({ blobId, offset, size }) =>
  blobs.get(blobId).subarray(offset, offset + size);

export default {
  getConstants: () => ({ BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null }),
  addNetworkingHandler() {},
  createFromParts(parts, blobId) {
    const pieces = parts.map(({ type, data }) =>
      type === 'blob' ? bytesOf(data) : Buffer.from(data),
    );
    storeBlob(Buffer.concat(pieces), blobId);
  },
  release: blobId => blobs.delete(blobId),
};
