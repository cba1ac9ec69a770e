import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { blameSetting, type Settings } from '../settings';
import type { FileStore } from './file-store';
import { openFolderStore } from './folder-store';
import { openS3Store } from './s3-store';
import { STAGING_FOLDER } from './staging';

/** The store that the settings name. */
export function openFileStore({
  MEDIA_DIR,
  S3_URL,
  S3_REGION,
  S3_ACCESS_KEY,
  S3_SECRET_KEY,
}: Settings): Promise<FileStore> {
  if (!S3_URL)
    return openFolderStore(MEDIA_DIR).catch(blameSetting('MEDIA_DIR'));
  return openS3Store(
    {
      url: S3_URL,
      region: S3_REGION,
      accessKeyId: S3_ACCESS_KEY,
      secretAccessKey: S3_SECRET_KEY,
    },
    MEDIA_DIR ? join(MEDIA_DIR, STAGING_FOLDER) : tmpdir(),
  ).catch(blameSetting(MEDIA_DIR ? 'S3_URL or MEDIA_DIR' : 'S3_URL'));
}
