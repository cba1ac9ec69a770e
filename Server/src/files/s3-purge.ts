import { type S3mini, S3ServiceError } from 's3mini';

const MOST_LOOKS = 5;

/** Amazon refuses a locked version with 403. Other stores may say 400. */
const isRefusal = (error: unknown): boolean =>
  error instanceof S3ServiceError && [400, 403].includes(error.status);

async function hasVersions(s3: S3mini): Promise<boolean> {
  try {
    return (await s3.getBucketVersioning()) !== 'Off';
  } catch (error) {
    // Some stores have no versions at all, and do not know the question.
    if (error instanceof S3ServiceError && error.status === 501) return false;
    throw error;
  }
}

/** It looks again until it finds none, since a photo's copy may be written meanwhile. False if some will not go. */
async function deleteAll(
  s3: S3mini,
  start: string,
  options: { versions?: true } = {},
): Promise<boolean> {
  for (let looks = 0; looks < MOST_LOOKS; looks++) {
    const found = await s3.listObjects('/', start, undefined, options);
    if (!found) throw new Error('It has no such bucket');
    if (found.length === 0) return true;
    // Delete markers go last, so that a version which the store refuses to delete stays hidden behind its marker.
    found.sort(
      (a, b) => Number(!!a.IsDeleteMarker) - Number(!!b.IsDeleteMarker),
    );
    for (const { Key, VersionId } of found)
      await s3.deleteObject({ key: Key, versionId: VersionId });
  }
  return false;
}

/** Deletes every version of the objects whose keys begin so. False if the store refuses, or will not say what it holds. */
export async function purgeObjects(
  s3: S3mini,
  start: string,
): Promise<boolean> {
  try {
    if (!(await deleteAll(s3, start))) return false;
    return (
      !(await hasVersions(s3)) ||
      (await deleteAll(s3, start, { versions: true }))
    );
  } catch (error) {
    if (isRefusal(error)) return false;
    throw error;
  }
}
