import { Image } from 'react-native';
import type { ReactElement } from 'react';

import { logoUrl } from '@stowshot/data';

import { useFileLocator } from '@app/data';

interface LogoProps {
  logoId: string;
  height: number;
}

/** The organisation's logo, which needs paper behind it. */
export function Logo({ logoId, height }: LogoProps): ReactElement {
  const locate = useFileLocator();
  return (
    <Image
      accessibilityLabel="Your logo"
      source={locate(logoUrl(logoId))}
      resizeMode="contain"
      style={{ width: 3 * height, height }}
    />
  );
}
