import { getDocument, OPS, Util } from 'pdfjs-dist/legacy/build/pdf.mjs';

/** Each image's place on the page, in points from the top left, and its size in pixels. */
async function imagesOf(page, pageHeight) {
  const { fnArray, argsArray } = await page.getOperatorList();
  const images = [];
  const saved = [];
  let matrix = [1, 0, 0, 1, 0, 0];
  fnArray.forEach((operator, index) => {
    const args = argsArray[index];
    if (operator === OPS.save) saved.push(matrix);
    if (operator === OPS.restore) matrix = saved.pop();
    if (operator === OPS.transform) matrix = Util.transform(matrix, args);
    if (operator === OPS.paintImageXObject) {
      const [width, , , height, x, bottom] = matrix;
      images.push({
        x,
        y: pageHeight - bottom - height,
        width,
        height,
        pixels: { width: args[1], height: args[2] },
      });
    }
  });
  return images;
}

async function readPage(page, withImages) {
  const [, , width, height] = page.view;
  const { items } = await page.getTextContent();
  return {
    width,
    height,
    text: items.map(item => item.str + (item.hasEOL ? '\n' : '')).join(''),
    /** Each stretch of text, with its left edge and baseline. */
    pieces: items
      .filter(item => item.str.trim() !== '')
      .map(item => ({
        text: item.str,
        x: item.transform[4],
        y: height - item.transform[5],
        width: item.width,
      })),
    images: withImages ? await imagesOf(page, height) : undefined,
  };
}

/** Reads a PDF as pdf.js does. Finding the images decodes them, so it is done only on request. */
export async function readPdf(bytes, { withImages = false } = {}) {
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    pages.push(await readPage(await pdf.getPage(number), withImages));
  }
  const bookmarks = ((await pdf.getOutline()) ?? []).map(entry => entry.title);
  await pdf.destroy();
  return {
    pages,
    bookmarks,
    /** All the text, with each line break as a space. */
    text: pages
      .map(page => page.text)
      .join(' ')
      .replace(/\s+/g, ' '),
  };
}
