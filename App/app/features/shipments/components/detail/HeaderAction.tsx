import type { ReactElement } from 'react';

import { type Action, Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { useWidthClass } from '@app/hooks/useWidthClass';

/** An icon on a phone; with its label where there is room. */
export function HeaderAction(action: Required<Action>): ReactElement {
  return useWidthClass() === 'phone' ? (
    <IconButton {...action} />
  ) : (
    <Button kind="plain" {...action} />
  );
}
