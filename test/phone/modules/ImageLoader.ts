import { loadImage } from '../system/images';
import { isAndroid } from '../system/platform';

export default {
  async getSize(uri) {
    const size = await loadImage(uri);
    return isAndroid ? size : [size.width, size.height];
  },
  getSizeWithHeaders: loadImage,
};
