// The parts of Amazon S3 that are stricter than SeaweedFS, as its API reference gives them. It checks no signature.

import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

const DELETE_MARKER = 'delete marker';
const CHECKSUMS = { 'content-md5': 'md5', 'x-amz-checksum-sha256': 'sha256' };

const digest = (algorithm: string, body: Buffer, encoding) =>
  createHash(algorithm).update(body).digest(encoding);

const refusal = (status: number, code: string) => ({
  status,
  body: `<Error><Code>${code}</Code></Error>`,
});

/** One bucket on loopback, until the test ends. A locked one exists, with Object Lock and a default retention. */
export async function startStrictBucket({
  region = 'us-east-1',
  isLocked = false,
  tls = undefined,
} = {}) {
  let exists = isLocked;
  const bucket = {
    settings: {},
    /** Each key's versions, oldest first. */
    versions: {} as Record<string, (Buffer | typeof DELETE_MARKER)[]>,
    /** Set it to have the network spoil what is uploaded. */
    garbles: false,
    /** Clear it to have the retention of every version end. */
    retains: isLocked,
  };

  function create(body: Buffer) {
    const [, named] = /<LocationConstraint>(.*?)</.exec(String(body)) ?? [];
    if (named === 'us-east-1') return refusal(400, 'InvalidLocationConstraint');
    if ((named ?? 'us-east-1') !== region)
      return refusal(400, 'IllegalLocationConstraintException');
    exists = true;
    return { status: 200 };
  }

  function put(key: string, headers: IncomingHttpHeaders, body: Buffer) {
    if (!headers['content-length']) return refusal(411, 'MissingContentLength');
    if (bucket.garbles) body[0] ^= 1;
    const given = Object.entries(CHECKSUMS).filter(([name]) => headers[name]);
    if (isLocked && given.length === 0) return refusal(400, 'InvalidRequest');
    for (const [name, algorithm] of given)
      if (headers[name] !== digest(algorithm, body, 'base64'))
        return refusal(400, 'BadDigest');
    (bucket.versions[key] ??= []).push(body);
    return { status: 200 };
  }

  /** A version's id is its place among its key's. */
  function list(query: URLSearchParams) {
    const entries = Object.entries(bucket.versions)
      .filter(([key]) => key.startsWith(query.get('prefix') ?? ''))
      .flatMap(([key, versions]) => {
        if (!query.has('versions'))
          return Buffer.isBuffer(versions.at(-1))
            ? `<Contents><Key>${key}</Key></Contents>`
            : [];
        return versions.flatMap((version, id) => {
          const kind = version === DELETE_MARKER ? 'DeleteMarker' : 'Version';
          return `<${kind}><Key>${key}</Key><VersionId>v${id}</VersionId></${kind}>`;
        });
      });
    const root = query.has('versions')
      ? 'ListVersionsResult'
      : 'ListBucketResult';
    return {
      status: 200,
      body: `<${root}><IsTruncated>false</IsTruncated>${entries.join('')}</${root}>`,
    };
  }

  function deleteVersion(key: string, versionId: string) {
    const id = Number(versionId.slice(1));
    if (bucket.retains && bucket.versions[key][id] !== DELETE_MARKER)
      return refusal(403, 'AccessDenied');
    delete bucket.versions[key][id];
    return { status: 204 };
  }

  function answer({ method, url, headers }, body: Buffer) {
    const {
      pathname,
      search,
      searchParams: query,
    } = new URL(url, 'http://bucket');
    const key = pathname.split('/').slice(2).join('/');
    const signed = headers['x-amz-content-sha256'];
    if (!['UNSIGNED-PAYLOAD', digest('sha256', body, 'hex')].includes(signed))
      return refusal(400, 'XAmzContentSHA256Mismatch');
    if (query.has('versioning'))
      return {
        status: 200,
        body: '<VersioningConfiguration><Status>Enabled</Status></VersioningConfiguration>',
      };
    if (query.has('versions') || query.has('list-type')) return list(query);
    if (method === 'DELETE' && query.has('versionId'))
      return deleteVersion(key, query.get('versionId'));
    if (search) return refusal(501, 'NotImplemented');
    if (!key && method === 'PUT') return create(body);
    if (!exists) return refusal(404, 'NoSuchBucket');
    if (!key) return { status: 200 };
    if (method === 'PUT') return put(key, headers, body);
    if (method === 'DELETE') {
      (bucket.versions[key] ??= []).push(DELETE_MARKER);
      return { status: 204 };
    }
    const latest = bucket.versions[key]?.at(-1) ?? DELETE_MARKER;
    return latest === DELETE_MARKER
      ? refusal(404, 'NoSuchKey')
      : { status: 200, body: latest };
  }

  const server = tls ? createTlsServer(tls) : createServer();
  server.on('request', async (request, response) => {
    const { status, body } = answer(request, await buffer(request));
    response.statusCode = status;
    if (status >= 400) response.setHeader('Content-Type', 'application/xml');
    if (body) response.setHeader('Content-Length', Buffer.byteLength(body));
    response.end(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  bucket.settings = {
    S3_URL: `${tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}/photos`,
    S3_REGION: region,
    S3_ACCESS_KEY: 'tests',
    S3_SECRET_KEY: 'only-for-tests',
  };
  return bucket;
}
