export {
  createPhotoReader,
  LONGEST_SIDE,
  type PhotoReader,
} from './photo-reader';
export type { Pixels } from './picture/picture';
