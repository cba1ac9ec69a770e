import { StyleSheet, View } from 'react-native';
import type { ReactElement } from 'react';

import { BRAND, i18n, TAGLINE } from '@stowshot/data';

import { Mark } from '@app/components/Mark';
import { Text } from '@app/components/Text';
import { useWidthClass } from '@app/hooks/useWidthClass';
import { size, space } from '@app/theme';

import { YardPicture } from './YardPicture';

export function BrandPanel({ beside }: { beside: boolean }): ReactElement {
  const onPhone = useWidthClass() === 'phone';
  return (
    <View style={[styles.panel, beside && styles.beside]}>
      <View style={onPhone ? styles.tight : styles.roomy}>
        <View style={styles.brand}>
          <View aria-hidden>
            <Mark size={size.primary} />
          </View>
          <View style={styles.name}>
            <Text variant="title" color="onPhoto">
              {BRAND.name}
            </Text>
            {onPhone && (
              <Text variant="callout" color="onPhoto">
                {TAGLINE()}
              </Text>
            )}
          </View>
        </View>
        {!onPhone && (
          <View style={styles.pitch}>
            <Text variant="display" color="onPhoto">
              {TAGLINE()}
            </Text>
            <Text color="onPhoto">
              {i18n.t(
                'Photograph each step, with or without a signal. Find any photo months later by its container, booking or seal number.',
              )}
            </Text>
          </View>
        )}
      </View>
      <YardPicture />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, backgroundColor: BRAND.colour },
  beside: { flex: 1 },
  tight: { padding: space.lg, paddingBottom: 0 },
  roomy: { padding: space.xxxl, paddingBottom: 0, gap: space.xl },
  // The logo's tile has the panel's colour and cannot be seen, so its glyph is what lines up with the words.
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginLeft: -space.sm,
  },
  name: { flexShrink: 1 },
  pitch: { maxWidth: size.sheet, gap: space.lg },
});
