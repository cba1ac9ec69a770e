import type { ReactElement } from 'react';

/** A Material Design icon, from its path, so that the page needs no icon font. */
export function Glyph({ path }: { path: string }): ReactElement {
  return (
    <svg className="glyph" viewBox="0 0 24 24" aria-hidden>
      <path d={path} />
    </svg>
  );
}
