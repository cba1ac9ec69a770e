import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Modal } from '@app/components/Modal';
import { makeStyles, space } from '@app/theme';

interface OverlayProps {
  label: string;
  placement: 'center' | 'bottom';
  /** Called on Escape, on Android's Back and on a press outside. */
  onClose: () => void;
  /** A press outside does nothing, for what must not be brushed away unread. */
  insistent?: boolean;
  children: ReactNode;
}

/** Dims the app behind a sheet or a dialog. It holds the keyboard's focus, and gives it back when it goes. */
export function Overlay({
  label,
  placement,
  onClose,
  insistent,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const centered = placement === 'center';
  return (
    <Modal transparent label={label} onClose={onClose}>
      <View
        onStartShouldSetResponder={() => true}
        onResponderRelease={insistent ? undefined : onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        // A sheet's own room for the home bar goes behind the keyboard.
        keyboardVerticalOffset={centered ? 0 : -bottom}
        style={[
          styles.stage,
          styles[placement],
          {
            marginTop: top + space.xl,
            marginRight: right,
            marginBottom: centered ? bottom + space.xl : 0,
            marginLeft: left,
          },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  center: { justifyContent: 'center', paddingHorizontal: space.xl },
  bottom: { justifyContent: 'flex-end' },
}));
