import { loadImage } from '../system/images';

export default { getSize: loadImage, getSizeWithHeaders: loadImage };
