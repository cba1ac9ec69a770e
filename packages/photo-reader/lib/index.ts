export {
  createPhotoReader,
  LONGEST_SIDE,
  type PhotoReader,
  type Weights,
} from './photo-reader';
export type { Pixels } from './picture/picture';
