import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { BRAND, MARK } from '@stowshot/data';

import { size as sizes } from '@app/theme';

export function Mark({ size = sizes.emblem }: { size?: number }): ReactElement {
  return (
    <Svg
      role="img"
      aria-label={BRAND.name}
      width={size}
      height={size}
      viewBox={`0 0 ${MARK.size} ${MARK.size}`}
    >
      <Path d={MARK.tile} fill={BRAND.colour} />
      <Path d={MARK.glyph} fill={BRAND.onColour} />
    </Svg>
  );
}
