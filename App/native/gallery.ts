import { Platform } from 'react-native';
import { type Asset, launchImageLibrary } from 'react-native-image-picker';

import { i18n, pickedFileError, ProblemError } from '@stowshot/data';

import { holdModals } from '@app/components/Modal';
import type { Gallery, GalleryPick } from '@app/device';

import { discard, pathOf } from './files';

/**
 * iOS's picker answers while it is still sliding away, and tells nobody when it has gone. A modal under it that
 * closed during that time would stay on screen for good, empty.
 */
const PICKER_LEAVING_MS = 700;

function refusalOf({
  fileName = i18n.t({
    id: 'The file [in place of its name]',
    message: 'The file',
  }),
  fileSize,
  type = '',
}: Asset): string | null {
  // A photo that is only in iCloud has no size while there is no signal.
  if (!fileSize) return i18n.t('{fileName} could not be opened', { fileName });
  // iOS spells it image/jpg.
  return pickedFileError(fileName, fileSize, type.replace('jpg', 'jpeg'));
}

export const gallery: Gallery = {
  async pick({ several }) {
    // Holds modals back, since a warning may turn up while the system's picker is open.
    const release = holdModals();
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: several ? 0 : 1,
      // A JPEG arrives byte for byte. iOS turns HEIC into JPEG and keeps its EXIF; Android's conversion
      // would drop the time taken, so there HEIC stays as it is.
      assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
    }).finally(() => setTimeout(release, PICKER_LEAVING_MS));
    if (errorCode)
      throw new ProblemError('unavailable', {
        detail: i18n.t('The gallery could not be read. Try again.'),
      });
    if (Platform.OS === 'ios' && assets.length > 0)
      await new Promise<void>(resolve =>
        setTimeout(resolve, PICKER_LEAVING_MS),
      );

    const pick: GalleryPick = { pictures: [], refusals: [] };
    for (const { uri, ...file } of assets) {
      if (!uri) continue;
      const refusal = refusalOf(file);
      if (refusal) {
        pick.refusals.push(refusal);
        discard(pathOf(uri));
      } else {
        pick.pictures.push({ uri });
      }
    }
    return pick;
  },
};
