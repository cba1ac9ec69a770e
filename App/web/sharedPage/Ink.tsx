import type { ReactElement, SVGProps } from 'react';

import { type Drawing, inkOf, type Pen } from '@stowshot/data';

interface InkProps extends SVGProps<SVGSVGElement> {
  drawing: Drawing | null | undefined;
  pen: Pen;
}

export function Ink({ drawing, pen, ...svg }: InkProps): ReactElement | null {
  if (!drawing) return null;
  const { path, layers } = inkOf(drawing, pen);
  return (
    <svg
      aria-hidden
      className={`ink ${pen}`}
      viewBox={`0 0 ${drawing.width} ${drawing.height}`}
      {...svg}
    >
      {layers.map(layer => (
        <path key={layer.stroke} d={path} {...layer} />
      ))}
    </svg>
  );
}
