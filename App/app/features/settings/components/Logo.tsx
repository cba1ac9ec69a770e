import { type StyleProp, View, type ViewStyle } from 'react-native';
import type { ReactNode } from 'react';

import { i18n, logoUrl } from '@stowshot/data';

import { Image } from '@app/components/Image';
import { useFileLocator, useImageAttempt } from '@app/data';

interface LogoProps {
  logoId: string;
  height: number;
  /** The paper behind it, where the screen is not paper itself. */
  style?: StyleProp<ViewStyle>;
  /** Takes the place of the logo and its paper when it cannot be loaded. */
  fallback?: ReactNode;
}

export function Logo({
  logoId,
  height,
  style,
  fallback,
}: LogoProps): ReactNode {
  const image = useImageAttempt(useFileLocator()(logoUrl(logoId)));
  if (!image) return fallback;
  return (
    <View style={style}>
      <Image
        accessibilityLabel={i18n.t('Your logo')}
        {...image}
        resizeMode="contain"
        style={{ width: 3 * height, height }}
      />
    </View>
  );
}
