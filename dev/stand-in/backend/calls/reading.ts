import type { Reading } from '@stowshot/data';

import type { Handlers } from '../handlers';

/** The booking number is left out, so that "Not found in photo" can be seen too. */
const FIXED_READING: Reading = {
  containerNo: 'CSQU3054383',
  bookingNo: null,
  sealNo: 'SL4820917',
  findings: [],
  aspectRatio: 4 / 3,
};

export const readingCalls: Handlers = {
  readImage: () => FIXED_READING,
  readStoredPhoto({ id }, { photos }) {
    photos.get(id);
    return FIXED_READING;
  },
};
