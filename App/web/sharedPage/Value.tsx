import type { ReactElement } from 'react';

import {
  displayTagValue,
  isFailedCheck,
  isMonospaced,
  isNumberKind,
  type SharedTag,
} from '@stowshot/data';

export function Value({
  kind,
  value,
}: Pick<SharedTag, 'kind' | 'value'>): ReactElement {
  const shown = displayTagValue(kind, value);
  if (isFailedCheck(kind, value))
    return <strong className="wrong">{shown}</strong>;
  if (!isNumberKind(kind))
    return (
      <bdi className={isMonospaced(kind) ? 'mono' : undefined}>{shown}</bdi>
    );
  // The gaps are margins, so that a number is copied and found without spaces.
  return (
    <span className="mono grouped">
      {shown.split(' ').map((group, index) => (
        <span key={index}>{group}</span>
      ))}
    </span>
  );
}
