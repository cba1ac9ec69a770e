import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { type DeviceCode, i18n } from '@stowshot/data';

import { radius } from '@app/theme';
import { lightColors } from '@app/tokens';

const LARGEST_SIDE = 280;

/** Dark on white in both themes, since not every scanner reads it the other way round. */
export function QrCode({ size, path }: DeviceCode['qr']): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={i18n.t('QR code')}
      style={styles.paper}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Path d={path} fill={lightColors.text} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    alignSelf: 'center',
    width: LARGEST_SIDE,
    maxWidth: '100%',
    aspectRatio: 1,
    borderRadius: radius.md,
    backgroundColor: lightColors.paper,
  },
});
