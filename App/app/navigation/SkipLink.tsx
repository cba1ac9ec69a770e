import { type ReactElement, useState } from 'react';

import { i18n } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { makeStyles, radius, size, space } from '@app/theme';

/** Spares the keyboard a walk through an endless list. It shows only while it has the focus. */
export function SkipLink({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Touchable
      id="skip-link"
      onPress={onPress}
      onFocus={() => setFocused(true)}
      onBlur={() => setFocused(false)}
      style={[styles.link, focused && styles.shown]}
    >
      <Text variant="callout" color="onAccent" strong>
        {i18n.t('Skip to the tabs')}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  link: {
    position: 'absolute',
    top: -size.rail,
    left: space.lg,
    zIndex: 1,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.accent,
  },
  shown: { top: space.lg },
}));
