import { StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';

import { i18n } from '@stowshot/data';

import { IconButton } from '@app/components/IconButton';
import { useStoreDispatch, useStoreSelector } from '@app/redux';
import { size, space } from '@app/theme';

import { torchSwitched } from '../slice';

interface CameraBarProps {
  hasTorch: boolean;
  onClose: () => void;
  children: ReactNode;
}

export function CameraBar({
  hasTorch,
  onClose,
  children,
}: CameraBarProps): ReactElement {
  const dispatch = useStoreDispatch();
  const torch = useStoreSelector(state => state.capture.torch);
  return (
    <View style={styles.bar}>
      <IconButton
        large
        icon="close"
        label={i18n.t('Close camera')}
        color="text"
        onPress={onClose}
      />
      <View style={styles.title}>{children}</View>
      <View style={styles.end}>
        {hasTorch && (
          <IconButton
            large
            role="switch"
            aria-checked={torch}
            label={i18n.t({
              id: "Torch [the camera's light]",
              message: 'Torch',
            })}
            icon={torch ? 'flashlight' : 'flashlight-off'}
            color={torch ? 'onAccent' : 'text'}
            fill={torch ? 'accent' : 'fill'}
            onPress={() => dispatch(torchSwitched(!torch))}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
  },
  title: { flex: 1, alignItems: 'center' },
  end: { width: size.primary },
});
