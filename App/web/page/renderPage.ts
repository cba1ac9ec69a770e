import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { moveAmongRadios } from './radioKeys';
import { stylePage } from './stylePage';
import { offerTooltip } from './tooltips';

/** A browser's own scrolling, as its keyboard rises, shows only the line that is being typed. */
function showFocusedField(): void {
  document
    .querySelector(':is(input, textarea):focus')
    ?.scrollIntoView({ block: 'nearest' });
}

export function renderPage(content: ReactNode): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no element with the id "root"');
  stylePage();
  addEventListener('keydown', moveAmongRadios);
  addEventListener('pointerover', offerTooltip);
  addEventListener('resize', showFocusedField);
  createRoot(root).render(content);
}
