import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import type { IconName } from '@app/components/Icon';
import { IconButton } from '@app/components/IconButton';
import { useWidthClass } from '@app/hooks/useWidthClass';

export interface Action {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An icon on a phone; with its label where there is room. */
export function HeaderAction(action: Action): ReactElement {
  return useWidthClass() === 'phone' ? (
    <IconButton {...action} />
  ) : (
    <Button kind="plain" {...action} />
  );
}
