import type { ReactElement } from 'react';

import { type Action, Button } from '@app/components/Button';
import { IconButton } from '@app/components/IconButton';
import { useWidthClass } from '@app/hooks/useWidthClass';

interface HeaderActionProps extends Required<Action> {
  kind?: 'plain' | 'secondary';
  disabled?: boolean;
  busy?: boolean;
}

/** An icon on a phone; with its label where there is room. */
export function HeaderAction({
  kind = 'plain',
  disabled = false,
  busy,
  ...action
}: HeaderActionProps): ReactElement {
  return useWidthClass() === 'phone' ? (
    <IconButton {...action} disabled={disabled || busy} />
  ) : (
    <Button {...action} kind={kind} disabled={disabled} busy={busy} />
  );
}
