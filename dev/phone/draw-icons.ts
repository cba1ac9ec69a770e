// Redraws the phone app's icons and launch images from the mark. Run it after changing the mark.
import { writeFile } from 'node:fs/promises';

import sharp from 'sharp';

import { BRAND, MARK, markSvg } from '@stowshot/data';

const ANDROID_DRAWABLES = 'App/android/app/src/main/res/drawable';
const IOS_IMAGES = 'App/ios/Stowshot/Images.xcassets';

/** The glyph in the middle of a canvas that is measured in the mark's own units, and drawn `dp` wide. */
function drawable(canvas: number, dp: number): string {
  const inset = (canvas - MARK.size) / 2;
  return `<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${canvas}"
    android:viewportHeight="${canvas}">
    <group android:translateX="${inset}" android:translateY="${inset}">
        <path android:fillColor="@color/on_brand" android:pathData="${MARK.glyph}" />
    </group>
</vector>
`;
}

// A launcher may cut an adaptive icon of 108 down to a circle of 66, which the glyph fits as it is.
await writeFile(`${ANDROID_DRAWABLES}/mark.xml`, drawable(108, 108));
// In the status bar the glyph fills its icon.
await writeFile(`${ANDROID_DRAWABLES}/notice.xml`, drawable(48, 24));

await writeFile(
  `${IOS_IMAGES}/Mark.imageset/Mark.svg`,
  `<svg xmlns="http://www.w3.org/2000/svg" width="160" height="160" viewBox="0 0 ${MARK.size} ${MARK.size}">
  <path fill="${BRAND.onColour}" d="${MARK.glyph}"/>
</svg>
`,
);

// iOS rounds the corners itself, and the App Store refuses an icon with transparency.
await sharp(Buffer.from(markSvg()))
  .resize(1024, 1024)
  .flatten({ background: BRAND.colour })
  .toFile(`${IOS_IMAGES}/AppIcon.appiconset/AppIcon.png`);
