import { type ReactNode, useState } from 'react';
import { Image, type StyleProp, View, type ViewStyle } from 'react-native';

import { logoUrl } from '@stowshot/data';

import { useFileLocator, useOnline } from '@app/data';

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
  const source = useFileLocator()(logoUrl(logoId));
  const attempt = JSON.stringify([source, useOnline()]);
  const [failed, setFailed] = useState<string>();
  if (failed === attempt) return fallback;
  return (
    <View style={style}>
      <Image
        accessibilityLabel="Your logo"
        source={source}
        resizeMode="contain"
        onError={() => setFailed(attempt)}
        style={{ width: 3 * height, height }}
      />
    </View>
  );
}
