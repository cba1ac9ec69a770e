import type { Chance } from './chance';
import {
  type Area,
  gradient,
  type Point,
  polygon,
  repeat,
  stroke,
  wash,
} from './svg';

function pointIn(chance: Chance, [x, y, width, height]: Area): Point {
  return [chance.between(x, x + width), chance.between(y, y + height)];
}

function chip(chance: Chance, [x, y]: Point, size: number): string {
  const corners = Array.from({ length: 11 }, (_, index): Point => {
    const angle = (index / 11) * 2 * Math.PI;
    const reach = size * chance.between(0.3, 1);
    return [
      x + Math.cos(angle) * reach * 1.5,
      y + Math.sin(angle) * reach * 0.7,
    ];
  });
  return polygon(corners, chance.pick(['#4a2615', '#63341a', '#38211a']), 0.8);
}

/** Chips in the paint, with the rust that rain has washed down from them. */
export function rust(
  chance: Chance,
  area: Area,
  count: number,
  largest = 13,
): string {
  return repeat(count, () => {
    const [x, y] = pointIn(chance, area);
    const size = largest * chance.between(0.4, 1) ** 2;
    return (
      wash(
        [x - size * 3.5, y - size * 2, size * 7, size * 4.5],
        gradient('rustBlot'),
        0.55,
      ) +
      wash(
        [x - size / 2, y, size, size * chance.between(3, 20)],
        gradient('rustRun'),
        chance.between(0.1, 0.45),
      ) +
      chip(chance, [x, y], size)
    );
  });
}

export function scratches(
  chance: Chance,
  area: Area,
  count: number,
  longest = 110,
): string {
  return repeat(count, () => {
    const run = chance.between(-longest, longest);
    const bend = [
      run / 2,
      chance.between(-12, 12),
      run,
      run * chance.between(-0.4, 0.4),
    ];
    return stroke(
      `M${pointIn(chance, area).join()}q${bend.join()}`,
      chance.pick(['#fff', '#000']),
      chance.between(1, 3),
      chance.between(0.05, 0.22),
    );
  });
}

/** Soft patches of dirt and of faded colour, all inside the area. */
export function stains(
  chance: Chance,
  [left, top, width, height]: Area,
  count: number,
): string {
  return repeat(count, index => {
    const across = width * chance.between(0.05, 0.35);
    const down = height * chance.between(0.1, 0.55);
    const [x, y] = pointIn(chance, [left, top, width - across, height - down]);
    return wash(
      [x, y, across, down],
      gradient(index % 3 ? 'blot' : 'glow'),
      chance.between(0.04, 0.15),
    );
  });
}
