import { View } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { severalPhotosSwitched } from '@app/features/camera/slice';
import { memo } from '@app/language';
import { useStoreDispatch, useStoreSelector } from '@app/redux';
import { makeStyles, radius, size, space } from '@app/theme';

/** One wide target, since a plain switch is too small for gloves. */
export const SeveralPhotosSwitch = memo(
  function SeveralPhotosSwitch(): ReactElement {
    const styles = useStyles();
    const dispatch = useStoreDispatch();
    const on = useStoreSelector(state => state.capture.severalPhotos);
    return (
      <Touchable
        role="switch"
        aria-label={i18n.t('Several photos')}
        aria-checked={on}
        onPress={() => dispatch(severalPhotosSwitched(!on))}
        style={styles.switch}
      >
        <Text variant="callout" strong style={styles.label}>
          {i18n.t('Several photos')}
        </Text>
        <View style={[styles.track, on && styles.trackOn]}>
          <View style={styles.knob}>
            {on && <Icon name="check" color="onAccent" size={size.iconSmall} />}
          </View>
        </View>
      </Touchable>
    );
  },
);

const useStyles = makeStyles(({ colors }) => ({
  switch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.row,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
  track: {
    width: size.touch,
    padding: space.xxs,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  knob: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.onPhoto,
  },
}));
