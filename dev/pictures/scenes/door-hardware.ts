import {
  type Area,
  element,
  gradient,
  lit,
  type Point,
  rect,
  repeat,
  wash,
} from '../drawing/svg';
import { END, GALVANISED } from './container';

export function boltHead([cx, cy]: Point, r: number): string {
  return (
    element('circle', {
      cx: cx + r * 0.25,
      cy: cy + r * 0.35,
      r: r * 1.1,
      'fill-opacity': 0.45,
    }) +
    element('circle', { cx, cy, r, fill: lit(GALVANISED, 0.85) }) +
    wash([cx - r, cy - r, r * 1.5, r * 1.5], gradient('glow'), 0.8)
  );
}

/** A piece of steel that stands proud of the door, lit from the upper left. */
export function fitting(area: Area, colour: string, depth = 10): string {
  const [x, y, width, height] = area;
  const rx = depth * 0.7;
  const steps = Math.ceil(depth * 0.4);
  return (
    repeat(steps, step =>
      rect(
        [
          x + (depth * 1.5 * step) / steps,
          y + (depth * 2 * (step + 1)) / steps,
          width,
          height,
        ],
        '#000',
        { rx: rx * 2, 'fill-opacity': 0.52 / steps },
      ),
    ) +
    rect(area, colour, { rx }) +
    rect(area, gradient('shadeUp'), { rx, 'fill-opacity': 0.28 }) +
    wash([x + rx / 2, y, width - rx, depth * 0.7], gradient('lightDown'), 0.5)
  );
}

export function tube(area: Area, colour: string): string {
  const [x, y, width, height] = area;
  return (
    wash([x + width, y, width * 1.5, height], gradient('shadeRight'), 0.5) +
    rect(area, colour) +
    rect(area, gradient('uprightTube'))
  );
}

/** A lock rod with its guides, cams and handle. The handle points to one `side`: -1 is left. */
export function lockRod(x: number, handleY: number, side: -1 | 1): string {
  const guide = (y: number, height: number): string =>
    fitting([x - 56, y, 112, height], GALVANISED) +
    tube([x - 24, y, 48, height], GALVANISED) +
    boltHead([x - 41, y + height / 2], 8) +
    boltHead([x + 41, y + height / 2], 8);
  const cam = (y: number): string =>
    fitting([x - 70, y, 140, 56], lit(GALVANISED, 0.8)) +
    tube([x - 27, y - 10, 54, 76], GALVANISED);
  const catchX = x + side * 250;
  return (
    tube([x - 17, 60, 34, END.height - 130], GALVANISED) +
    cam(42) +
    cam(END.height - 112) +
    guide(165, 95) +
    guide(745, 50) +
    guide(1560, 50) +
    guide(END.height - 300, 95) +
    fitting([side < 0 ? x - 335 : x, handleY, 335, 36], GALVANISED) +
    tube([x - 27, handleY - 22, 54, 80], GALVANISED) +
    fitting([catchX - 26, handleY - 48, 52, 128], lit(GALVANISED, 0.92)) +
    boltHead([catchX, handleY - 28], 9) +
    boltHead([catchX, handleY + 60], 9)
  );
}

export function hinges(body: string): string {
  return [215, 770, 1580, 2270]
    .map(
      y =>
        fitting([60, y, 115, 66], lit(body, 1.03)) +
        tube([48, y - 18, 38, 102], lit(body, 0.9)) +
        fitting([END.width - 160, y, 100, 66], lit(body, 1.03)) +
        tube([END.width - 86, y - 18, 38, 102], lit(body, 0.9)),
    )
    .join('');
}

export function cornerCastings(body: string): string {
  return repeat(4, corner => {
    const x = corner % 2 ? END.width - 160 : -4;
    const y = corner < 2 ? -10 : END.height - 112;
    return (
      fitting([x, y, 164, 120], lit(body, 0.92), 6) +
      element('ellipse', {
        cx: x + 82,
        cy: y + 60,
        rx: 27,
        ry: 37,
        fill: '#16110e',
        stroke: '#54321e',
        'stroke-width': 7,
      })
    );
  });
}
