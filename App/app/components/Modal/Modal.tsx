import {
  Fragment,
  type ReactElement,
  type ReactNode,
  use,
  useLayoutEffect,
} from 'react';
import { Keyboard, Modal as NativeModal, Platform } from 'react-native';

import { DeviceContext } from '@app/device';

import { useScreenChange } from './useScreenChange';
import { useTurn } from './useTurn';

interface ModalProps {
  label: string;
  transparent?: boolean;
  /** Called on Escape, on Android's Back, and when the screen underneath changes, as by a browser's Back. */
  onClose: () => void;
  children: ReactNode;
}

/** Covers the whole window for as long as it is rendered. Put a second beside it, never inside it. */
export function Modal({
  label,
  transparent,
  onClose,
  children,
}: ModalProps): ReactElement | null {
  const device = use(DeviceContext);
  const hasTurn = useTurn();
  useScreenChange(onClose);
  // A field left focused underneath would keep its keyboard over the modal, and cost the first tap in it.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  if (!hasTurn) return null;
  // On a phone a modal lies above all of the app's own views, its notices included.
  const NoticeHost =
    device && Platform.OS !== 'web' ? device.NoticeHost : Fragment;
  return (
    <NativeModal
      transparent={transparent}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <NoticeHost>{children}</NoticeHost>
    </NativeModal>
  );
}
