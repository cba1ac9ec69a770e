import type { ReactElement } from 'react';

import { readDrawing } from '@stowshot/data';

import { Ink } from '@app/components/Ink';

/** What was drawn on a photo, if anything. It goes over a PhotoImage that shows the whole photo. */
export function PhotoDrawing({
  drawing: text,
}: {
  drawing: string | null | undefined;
}): ReactElement | null {
  const drawing = readDrawing(text);
  return drawing && <Ink drawing={drawing} pen="marker" />;
}
