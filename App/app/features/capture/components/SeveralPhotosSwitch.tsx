import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

import { Text } from '@app/components/Text';
import { Toggle } from '@app/components/Toggle';
import { Touchable } from '@app/components/Touchable';
import { severalPhotosSwitched } from '@app/features/camera/slice';
import { memo } from '@app/language';
import { useStoreDispatch, useStoreSelector } from '@app/redux';
import { radius, size, space } from '@app/theme';

export const SeveralPhotosSwitch = memo(
  function SeveralPhotosSwitch(): ReactElement {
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
        <Text variant="callout" strong centered style={styles.label}>
          {i18n.t('Several photos')}
        </Text>
        <Toggle on={on} />
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  switch: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: space.md,
    rowGap: space.xs,
    minHeight: size.row,
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
  },
  label: { flexShrink: 1 },
});
