import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BRAND } from '@stowshot/data';

import { Mark } from '@app/components/Mark';
import { Text } from '@app/components/Text';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

import { YardPicture } from './YardPicture';

export function BrandPanel(): ReactElement {
  const width = useWidthClass();
  const onDesk = width === 'desk';
  return (
    <View style={[styles.panel, onDesk && styles.beside]}>
      <View style={[styles.words, styles[width]]}>
        <View style={styles.brand}>
          <View aria-hidden>
            <Mark size={size.primary} />
          </View>
          <View style={styles.name}>
            <Text variant="title" color="onPhoto">
              {BRAND.name}
            </Text>
            {!onDesk && (
              <Text variant="callout" color="onPhoto">
                {BRAND.tagline}
              </Text>
            )}
          </View>
        </View>
        {onDesk && (
          <View style={styles.pitch}>
            <Text variant="display" color="onPhoto">
              {BRAND.tagline}
            </Text>
            <Text color="onPhoto">
              Photograph each step, with or without a signal. Find any photo
              months later by its container, booking or seal number.
            </Text>
          </View>
        )}
      </View>
      <YardPicture closeUp={width !== 'phone'} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { justifyContent: 'space-between', backgroundColor: BRAND.colour },
  beside: { flex: 1 },
  words: { gap: space.xxl },
  phone: { padding: space.lg, paddingBottom: 0 },
  tablet: { position: 'absolute', padding: space.xl },
  desk: { padding: space.xxxl, paddingBottom: space.lg },
  // The mark's tile is the panel's colour, so its glyph is what lines up with the words.
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: -space.sm,
  },
  name: { flexShrink: 1 },
  pitch: { maxWidth: size.sheet, gap: space.lg },
});
