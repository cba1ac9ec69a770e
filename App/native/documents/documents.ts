import {
  CachesDirectoryPath,
  downloadFile,
  mkdir,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import { v4 as uuid } from 'uuid';

import type { Documents } from '@app/device';

import { discard, pathOf, uriOf } from '../files';
import { PdfView } from './PdfView';

// On Android, the share sheet can only reach files in the cache.
const DOWNLOADS = `${CachesDirectoryPath}/downloads`;

export const documents: Documents = {
  async download({ uri, headers }, fileName, onProgress) {
    // A folder for each, so that the file can bear the name that its recipient will see.
    const folder = `${DOWNLOADS}/${uuid()}`;
    const path = `${folder}/${fileName.replaceAll('/', '-')}`;
    await mkdir(folder);
    try {
      const { statusCode } = await downloadFile({
        fromUrl: uri,
        headers,
        toFile: path,
        progressInterval: 100,
        progress: ({ bytesWritten, contentLength }) => {
          if (contentLength > 0) onProgress?.(bytesWritten / contentLength);
        },
      }).promise;
      if (statusCode !== 200)
        throw new Error(`The server answered ${statusCode}`);
      return { uri: uriOf(path), fileName };
    } catch (error) {
      discard(folder);
      throw error;
    }
  },

  release({ uri }) {
    const path = pathOf(uri);
    if (path.startsWith(`${DOWNLOADS}/`))
      discard(path.slice(0, path.lastIndexOf('/')));
  },

  async save({ uri, fileName }) {
    try {
      const [saved] = await saveDocuments({
        sourceUris: [uri],
        fileName,
        // Android cannot infer a file's type. Given this one, it goes by the name's ending.
        mimeType: 'application/octet-stream',
        copy: true,
      });
      if (saved.error) throw new Error(saved.error);
    } catch (error) {
      const cancelled =
        isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
      if (!cancelled) throw error;
    }
  },

  async share({ uri }) {
    await Share.open({ url: uri, failOnCancel: false });
  },

  PdfView,
};
