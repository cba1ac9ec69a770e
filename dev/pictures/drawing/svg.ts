export type Point = readonly [x: number, y: number];
export type Area = readonly [
  x: number,
  y: number,
  width: number,
  height: number,
];
type Attributes = Record<string, string | number>;

const LONGEST_SIDE = 1600;

export function element(
  name: string,
  attributes: Attributes,
  ...children: string[]
): string {
  const pairs = Object.entries(attributes).map(
    ([key, value]) => ` ${key}="${value}"`,
  );
  return `<${name}${pairs.join('')}>${children.join('')}</${name}>`;
}

export function rect(
  [x, y, width, height]: Area,
  fill: string,
  more: Attributes = {},
): string {
  return element('rect', { x, y, width, height, fill, ...more });
}

/** A see-through rectangle: light, shade or dirt on what lies below. */
export function wash(area: Area, fill: string, strength: number): string {
  return rect(area, fill, { 'fill-opacity': strength });
}

export function polygon(
  points: readonly Point[],
  fill: string,
  strength = 1,
): string {
  return element('polygon', {
    points: points.join(' '),
    fill,
    'fill-opacity': strength,
  });
}

export function stroke(
  path: string,
  colour: string,
  width: number,
  strength = 1,
): string {
  return element('path', {
    d: path,
    fill: 'none',
    stroke: colour,
    'stroke-width': width,
    'stroke-opacity': strength,
  });
}

export function outline(area: Area, colour: string, width: number): string {
  return rect(area, 'none', { stroke: colour, 'stroke-width': width });
}

export function transformed(transform: string, ...children: string[]): string {
  return element('g', { transform }, ...children);
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

/** A #rrggbb colour in more or less light; 1 leaves it as it is. */
export function lit(colour: string, light: number): string {
  return colour.replace(/[\da-f]{2}/gi, channel =>
    Math.min(255, Math.round(parseInt(channel, 16) * light))
      .toString(16)
      .padStart(2, '0'),
  );
}

type Stop = [offset: number, colour: string, opacity: number];
const SHADE: Stop[] = [
  [0, '#000', 1],
  [0.4, '#000', 0.35],
  [1, '#000', 0],
];
const LIGHT: Stop[] = [
  [0, '#fff', 1],
  [0.4, '#fff', 0.45],
  [1, '#fff', 0],
];
const RUST: Stop[] = [
  [0, '#5e2d12', 1],
  [1, '#9a5522', 0],
];
const TUBE: Stop[] = [
  [0, '#000', 0.35],
  [0.16, '#000', 0],
  [0.17, '#fff', 0],
  [0.32, '#fff', 0.5],
  [0.5, '#fff', 0],
  [0.51, '#000', 0],
  [1, '#000', 0.55],
];

// Gradients stand in for blur filters, which take many times longer to draw.
const GRADIENTS = {
  shadeDown: { stops: SHADE, along: { x2: 0, y2: 1 } },
  shadeUp: { stops: SHADE, along: { x2: 0, y1: 1 } },
  shadeRight: { stops: SHADE, along: {} },
  lightDown: { stops: LIGHT, along: { x2: 0, y2: 1 } },
  lightUp: { stops: LIGHT, along: { x2: 0, y1: 1 } },
  rustRun: { stops: RUST, along: { x2: 0, y2: 1 } },
  uprightTube: { stops: TUBE, along: {} },
  lyingTube: { stops: TUBE, along: { x2: 0, y2: 1 } },
  blot: { stops: SHADE, along: null },
  glow: { stops: LIGHT, along: null },
  rustBlot: { stops: RUST, along: null },
};

export function gradient(name: keyof typeof GRADIENTS): string {
  return `url(#${name})`;
}

const DEFINITIONS = Object.entries(GRADIENTS).map(([id, { stops, along }]) =>
  element(
    along ? 'linearGradient' : 'radialGradient',
    { id, ...along },
    ...stops.map(([offset, colour, opacity]) =>
      element('stop', {
        offset,
        'stop-color': colour,
        'stop-opacity': opacity,
      }),
    ),
  ),
);

/** A whole SVG document that shows this area of the drawing. */
export function scene(view: Area, ...children: string[]): string {
  const [, , width, height] = view;
  const scale = LONGEST_SIDE / Math.max(width, height);
  return element(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      viewBox: view.join(' '),
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    },
    element('defs', {}, ...DEFINITIONS),
    ...children,
  );
}
