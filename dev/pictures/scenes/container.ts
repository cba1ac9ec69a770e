/** The end of a standard container, in millimetres: the unit of every scene that shows one. */
export const END = { width: 2438, height: 2591 };

export const PAINTS = {
  maroon: { body: '#8a3630', ink: '#f1eee6' },
  blue: { body: '#28568f', ink: '#f1f1ec' },
  green: { body: '#2c6e4f', ink: '#f1f1ec' },
  orange: { body: '#cf6524', ink: '#fbf7ef' },
  grey: { body: '#b4b9ba', ink: '#1b2026' },
  teal: { body: '#277c8c', ink: '#f1f1ec' },
  yellow: { body: '#d2a648', ink: '#1d1c1a' },
};
export type Paint = keyof typeof PAINTS;
export const PAINT_NAMES = Object.keys(PAINTS) as Paint[];

export const GALVANISED = '#b3b7b6';
