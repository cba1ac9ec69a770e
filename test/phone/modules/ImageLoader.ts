import { loadImage } from '../system/images';

export default { getSizeWithHeaders: loadImage };
