import { photoFormatOf, toFileName } from '@stowshot/data';

import type { UnsentPhoto } from './unsentPhotos';

// Windows unpacks no path of more than 260 characters.
const LONGEST_NAME = 40;
/** Windows has no folders of these names. */
const RESERVED = /^(con|prn|aux|nul|(com|lpt)\d|)$/i;

function folderOf(name: string): string {
  const folder = toFileName([...name].slice(0, LONGEST_NAME).join(''));
  return RESERVED.test(folder) ? `${folder}_` : folder;
}

/** Such as EX-2050/Loading/0007-5f1c09ab.jpg. The number keeps a ZIP's photos apart, and the id those of two ZIPs. */
export function pathOf(
  { shipment, step, upload }: UnsentPhoto,
  number: number,
  bytes: Uint8Array,
): string {
  const name = `${String(number).padStart(4, '0')}-${upload.photoId.slice(-8)}`;
  // On the device every photo's file is called .jpg, whatever its format.
  const extension = photoFormatOf(bytes)?.extension ?? '.jpg';
  return `${folderOf(shipment)}/${folderOf(step)}/${name}${extension}`;
}
