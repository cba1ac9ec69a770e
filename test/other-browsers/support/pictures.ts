import { mean } from 'es-toolkit';
import type { WebElement } from 'selenium-webdriver';
import sharp, { type Sharp } from 'sharp';

/** Few enough that scaling and compression make no difference. */
const coarsePixels = async (picture: Sharp) => [
  ...(await picture
    .resize(16, 16, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer()),
];

/** The largest area of this shape in the middle of an element, as the browser has painted it. */
async function paintOf(element: WebElement, shape = { width: 1, height: 1 }) {
  const driver = element.getDriver();
  const box = await driver.executeScript(
    shown => shown.getBoundingClientRect().toJSON(),
    element,
  );
  const scale = Math.min(box.width / shape.width, box.height / shape.height);
  const [width, height] = [shape.width * scale, shape.height * scale];
  // Of the whole window, because WebKit's screenshot of one element does not match what it shows.
  const screenshot = await driver.takeScreenshot();
  return coarsePixels(
    sharp(Buffer.from(screenshot, 'base64')).extract({
      left: Math.trunc(box.x + (box.width - width) / 2),
      top: Math.trunc(box.y + (box.height - height) / 2),
      width: Math.trunc(width),
      height: Math.trunc(height),
    }),
  );
}

/** How far an element is from showing this photo, from 0 to 255. */
export async function differenceFrom(photo: Buffer, element: WebElement) {
  const upright = sharp(photo, { autoOrient: true });
  const painted = await paintOf(element, (await upright.metadata()).autoOrient);
  const wanted = await coarsePixels(upright);
  return mean(painted.map((level, n) => Math.abs(level - wanted[n])));
}

/** From 0 for black to 255 for a blank sheet. */
export async function brightnessOf(element: WebElement) {
  return mean(await paintOf(element));
}

/** The file that an `img` shows. */
export async function fileOf(image: WebElement) {
  const read = async ({ src }: HTMLImageElement) =>
    (await (await fetch(src)).bytes()).toBase64();
  return Buffer.from(
    await image.getDriver().executeScript(read, image),
    'base64',
  );
}
