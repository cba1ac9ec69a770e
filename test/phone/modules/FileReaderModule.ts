import { bytesOf } from './BlobModule';

export default {
  readAsText: async blob => bytesOf(blob).toString(),
  readAsDataURL: async blob =>
    `data:${blob.type || 'application/octet-stream'};base64,${bytesOf(blob).toString('base64')}`,
};
