/* eslint-disable lingui/no-unlocalized-strings -- SVG */
import { presentTag } from '../rules/tag-values';
import type { TagKind } from '../tag-kinds/table';
import { type Drawing, readDrawing } from './drawing';
import { inkOf, type Pen } from './ink';

interface SvgFile {
  path: string;
  text: string;
}

/** `strokeWidth: 7` becomes `stroke-width="7"`. */
function attributesOf(layer: Record<string, string | number>): string {
  return Object.entries(layer)
    .map(
      ([name, value]) =>
        `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${value}"`,
    )
    .join(' ');
}

function svgOf(drawing: Drawing, pen: Pen, ground: string): string {
  const { path, layers } = inkOf(drawing, pen);
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${drawing.width} ${drawing.height}">`,
    `<${ground} width="100%" height="100%"/>`,
    ...layers.map(layer => `<path d="${path}" ${attributesOf(layer)}/>`),
    '</svg>\n',
  ].join('\n');
}

/**
 * The files that go beside a photo in a ZIP: its drawing, which a browser shows over that photo, and the signatures
 * among its tags.
 */
export function svgFilesOf(
  photoPath: string,
  drawn: string | null,
  tags: readonly { kind: TagKind; value: string }[],
): SvgFile[] {
  const stem = photoPath.slice(0, photoPath.lastIndexOf('.'));
  const name = photoPath.slice(photoPath.lastIndexOf('/') + 1);
  const signatures = tags.flatMap(
    tag => readDrawing(presentTag(tag, tag).drawing) ?? [],
  );
  const files = signatures.map((signature, index) => ({
    path: `${stem}-signature-${index + 1}.svg`,
    text: svgOf(signature, 'ballpoint', 'rect fill="white"'),
  }));
  const drawing = readDrawing(drawn);
  if (!drawing) return files;
  const photo = `image href="${encodeURIComponent(name)}"`;
  const text = svgOf(drawing, 'marker', photo);
  return [{ path: `${stem}-drawing.svg`, text }, ...files];
}
