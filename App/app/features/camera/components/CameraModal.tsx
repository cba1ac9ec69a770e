import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Modal } from '@app/components/Modal';

import { CameraPage, type CameraPageProps } from './CameraPage';
import { CameraTitle, type CameraTitleProps } from './CameraTitle';

type CameraModalProps = CameraTitleProps &
  Pick<
    CameraPageProps,
    'onClose' | 'onPictures' | 'onCode' | 'failures' | 'locates'
  >;

/** The camera over a form, for one picture or one code. The form keeps what was typed. */
export function CameraModal({
  title,
  hint,
  ...page
}: CameraModalProps): ReactElement {
  return (
    <Modal label={title} onClose={page.onClose}>
      <SafeAreaProvider>
        <CameraPage
          title={<CameraTitle title={title} hint={hint} />}
          {...page}
        />
      </SafeAreaProvider>
    </Modal>
  );
}
