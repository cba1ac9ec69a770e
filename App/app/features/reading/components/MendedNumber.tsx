import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { i18n, mendedNumber } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Reveal } from '@app/components/Scroller';
import { space } from '@app/theme';

interface MendedNumberProps {
  kind: string;
  text: string;
  onUse: (number: string) => void;
}

/** Goes under a container or booking number, and offers it without its stray characters. */
export function MendedNumber({
  kind,
  text,
  onUse,
}: MendedNumberProps): ReactElement | null {
  const mended = mendedNumber(kind, text);
  if (!mended) return null;
  return (
    <Reveal>
      <Button
        kind="secondary"
        label={i18n.t('Use {number}', { number: mended })}
        onPress={() => onUse(mended)}
        style={styles.button}
      />
    </Reveal>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: space.sm },
});
