import { createHash } from 'node:crypto';
import { createReadStream, openAsBlob } from 'node:fs';
import { rm } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { S3mini, S3ServiceError } from 's3mini';

import type { FileStore } from './file-store';
import { purgeObjects } from './s3-purge';
import { openStaging } from './staging';

interface Bucket {
  /** The path is the bucket's name, and perhaps a folder inside it. */
  url: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const ANSWER_LIMIT_MS = 30_000;
const KEYS_PER_PAGE = 1000;

/** Limits only the wait for an answer. The library's own limit would also cut off a slow download. */
const fetchFromStore: typeof fetch = (url, request) => {
  const patience = new AbortController();
  const timer = setTimeout(
    () => patience.abort(new Error('No answer in time')),
    ANSWER_LIMIT_MS,
  );
  const headers = new Headers(request?.headers);
  // A compressed reply would not tell the file's size.
  headers.set('Accept-Encoding', 'identity');
  return fetch(url, {
    ...request,
    headers,
    signal: patience.signal,
    // Without these two, fetch keeps a copy of the body in case it has to send it again.
    redirect: 'error',
    window: null,
  }).finally(() => clearTimeout(timer));
};

/** The library names the region in the body that makes a bucket. For us-east-1, AWS wants no body and refuses that one. */
const fetchWithoutBody: typeof fetch = (url, request) => {
  const headers = new Headers(request?.headers);
  headers.delete('Content-Length');
  return fetchFromStore(url, { ...request, headers, body: null });
};

/**
 * A bucket with Object Lock refuses an upload without a checksum, and with one any store refuses a file that was
 * spoiled on the way. MD5 is the oldest that S3 takes, so the most stores know it.
 */
async function checksumHeaderOf(path: string): Promise<Record<string, string>> {
  const md5 = createHash('md5');
  await pipeline(createReadStream(path), md5);
  return { 'Content-MD5': md5.digest('base64') };
}

/** Gives a failure the code that a disk's would have. The store's HTTP status must not pass for our own. */
function blameStore(error: Error): never {
  const { message } = error.cause instanceof Error ? error.cause : error;
  const isFull =
    error instanceof S3ServiceError &&
    (error.status === 507 || error.code?.endsWith('QuotaExceeded'));
  throw Object.assign(
    new Error(`The object store failed: ${message || error.message}`),
    { code: isFull ? 'ENOSPC' : 'EIO' },
  );
}

/** A store in an S3-compatible server. The bucket is made if it is missing. */
export async function openS3Store(
  { url, ...signing }: Bucket,
  stagingFolder: string,
): Promise<FileStore> {
  const { origin, pathname } = new URL(url);
  const [bucket, ...folders] = pathname.split('/').filter(Boolean);
  const prefix = folders.map(name => `${name}/`).join('');
  const config = { ...signing, endpoint: `${origin}/${bucket}` };
  const s3 = new S3mini({ ...config, fetch: fetchFromStore });
  const bucketMaker =
    signing.region === 'us-east-1'
      ? new S3mini({ ...config, fetch: fetchWithoutBody })
      : s3;

  const hasBucket = (): Promise<boolean> => s3.bucketExists().catch(blameStore);
  async function requireBucket(): Promise<void> {
    if (!(await hasBucket()))
      blameStore(new Error('It refuses the keys, or has no such bucket'));
  }
  if (!(await hasBucket())) await bucketMaker.createBucket().catch(blameStore);
  await requireBucket();

  const staging = await openStaging(stagingFolder, async (path, key) => {
    const file = await openAsBlob(path);
    const headers = await checksumHeaderOf(path);
    await s3
      .putObject(prefix + key, file, undefined, undefined, headers)
      .catch(blameStore);
    await rm(path);
  });

  return {
    ...staging,

    async open(key) {
      const reply = await s3.getObjectResponse(prefix + key).catch(blameStore);
      if (!reply?.body) return null;
      return {
        stream: Readable.fromWeb(reply.body),
        sizeBytes: Number(reply.headers.get('Content-Length')),
      };
    },

    async has(key) {
      return (await s3.objectExists(prefix + key).catch(blameStore)) === true;
    },

    sizeOf: key =>
      s3.getContentLength(prefix + key).catch((error: Error) => {
        const { cause } = error;
        const isMissing =
          cause instanceof S3ServiceError && cause.status === 404;
        return isMissing ? 0 : blameStore(error);
      }),

    async *list() {
      let token: string | undefined;
      do {
        const page = await s3
          .listObjectsPaged('/', prefix, KEYS_PER_PAGE, token)
          .catch(blameStore);
        for (const { Key } of page?.objects ?? [])
          yield Key.slice(prefix.length);
        token = page?.nextContinuationToken;
      } while (token);
    },

    async remove(keys) {
      for (const key of keys)
        await s3.deleteObject(prefix + key).catch(blameStore);
    },

    purge: key => purgeObjects(s3, prefix + key).catch(blameStore),

    async check() {
      await staging.check();
      await requireBucket();
    },
  };
}
