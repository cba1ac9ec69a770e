import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Modal } from '@app/components/Modal';
import { Text } from '@app/components/Text';

import { CameraPage, type CameraPageProps } from './CameraPage';

interface CameraModalProps extends Pick<
  CameraPageProps,
  'onClose' | 'onPictures' | 'onCode' | 'failures' | 'locates'
> {
  title: string;
  /** What to point the camera at. */
  hint: string;
}

/** The camera over a form, for one picture or one code. The form keeps what was typed. */
export function CameraModal({
  title,
  hint,
  ...page
}: CameraModalProps): ReactElement {
  const titles = (
    <>
      <Text variant="heading" heading={2} centered>
        {title}
      </Text>
      <Text variant="caption" color="muted" centered>
        {hint}
      </Text>
    </>
  );
  return (
    <Modal label={title} onClose={page.onClose}>
      <SafeAreaProvider>
        <CameraPage title={titles} {...page} />
      </SafeAreaProvider>
    </Modal>
  );
}
