import type { Catalogues } from '@stowshot/data';

export const catalogues: Catalogues = {
  es: () => import('./es.json'),
  pl: () => import('./pl.json'),
  vi: () => import('./vi.json'),
  zh: () => import('./zh.json'),
};
