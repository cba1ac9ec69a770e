import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { mendedContainerNumber } from '@stowshot/data';

import { Button } from '@app/components/Button';
import { Reveal } from '@app/components/Scroller';
import { space } from '@app/theme';

interface MendedNumberProps {
  text: string;
  onUse: (containerNo: string) => void;
}

/** Goes under a container number, and offers it without its stray characters. */
export function MendedNumber({
  text,
  onUse,
}: MendedNumberProps): ReactElement | null {
  const mended = mendedContainerNumber(text);
  if (!mended) return null;
  return (
    <Reveal>
      <Button
        kind="secondary"
        label={`Use ${mended}`}
        onPress={() => onUse(mended)}
        style={styles.button}
      />
    </Reveal>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: space.sm },
});
