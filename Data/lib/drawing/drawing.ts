// A drawing is stored and sent as one line of text, so that it is compared and queued like any other value:
// its frame and then its strokes, as in "1000x750;A120,80 400,300;R380,280 520,400;L10,10 20,14 35,12".

export interface DrawingFrame {
  width: number;
  height: number;
}

/** Whole numbers, from the top left corner of the frame. */
export type DrawnPoint = readonly [x: number, y: number];

const LETTERS = { arrow: 'A', ring: 'R', line: 'L' } as const;
export type StrokeShape = keyof typeof LETTERS;
export const STROKE_SHAPES = Object.keys(LETTERS) as StrokeShape[];

export interface Stroke {
  shape: StrokeShape;
  /** An arrow's tail and tip, two opposite corners of the box round a ring, or all the points of a line. */
  points: readonly DrawnPoint[];
}

export interface Drawing extends DrawingFrame {
  strokes: readonly Stroke[];
}

/** Null for a drawing without strokes. */
export function writeDrawing(drawing: Drawing): string | null {
  const strokes = drawing.strokes.map(
    ({ shape, points }) => LETTERS[shape] + points.join(' '),
  );
  if (strokes.length === 0) return null;
  return [`${drawing.width}x${drawing.height}`, ...strokes].join(';');
}

function readStroke(text: string, frame: DrawingFrame): Stroke[] {
  const shape = STROKE_SHAPES.find(each => text.startsWith(LETTERS[each]));
  const points = Array.from(
    text.matchAll(/(\d{1,5}),(\d{1,5})/g),
    ([, x, y]): DrawnPoint => [Number(x), Number(y)],
  );
  const isWhole = shape === 'line' ? points.length > 0 : points.length === 2;
  const fits = points.every(([x, y]) => x <= frame.width && y <= frame.height);
  return shape && isWhole && fits ? [{ shape, points }] : [];
}

/** Null if the text is no drawing. A stroke that cannot be read, such as one of a later version, is left out. */
export function readDrawing(text: string | null | undefined): Drawing | null {
  const [size = '', ...strokes] = text?.split(';') ?? [];
  const [, width, height] = /^([1-9]\d{0,4})x([1-9]\d{0,4})$/.exec(size) ?? [];
  if (!width || !height) return null;
  const frame = { width: Number(width), height: Number(height) };
  return {
    ...frame,
    strokes: strokes.flatMap(stroke => readStroke(stroke, frame)),
  };
}
