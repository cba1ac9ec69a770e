import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { moveAmongRadios } from './radioKeys';
import { stylePage } from './stylePage';

export function renderPage(content: ReactNode): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no element with the id "root"');
  stylePage();
  addEventListener('keydown', moveAmongRadios);
  createRoot(root).render(content);
}
