import type { ReactElement } from 'react';

import { Text } from '@app/components/Text';

export interface CameraTitleProps {
  title: string;
  /** What to point the camera at. */
  hint: string;
}

export function CameraTitle({ title, hint }: CameraTitleProps): ReactElement {
  return (
    <>
      <Text variant="heading" heading={2} centered>
        {title}
      </Text>
      <Text variant="caption" color="muted" centered>
        {hint}
      </Text>
    </>
  );
}
