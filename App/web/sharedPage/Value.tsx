import { mdiCheck, mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';

import {
  displayTagValue,
  invalidValueNote,
  isMonospaced,
  isNumberKind,
  type SharedTag,
} from '@stowshot/data';

import { Glyph } from './Glyph';

type ValueProps = Pick<SharedTag, 'kind' | 'value'> &
  Partial<Pick<SharedTag, 'valid' | 'flagged'>>;

function Characters({ kind, value, flagged }: ValueProps): ReactElement {
  const shown = displayTagValue(kind, value);
  if (kind === 'check' && (flagged || value === 'pass'))
    return (
      <strong className={flagged ? 'result' : 'result done'}>
        <Glyph path={flagged ? mdiClose : mdiCheck} />
        {shown}
      </strong>
    );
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

export function Value(tag: ValueProps): ReactElement {
  const { kind, valid = true, flagged } = tag;
  return (
    <span className={flagged || !valid ? 'value wrong' : 'value'}>
      <Characters {...tag} />
      {!valid && (
        <span className="caption wrong">{invalidValueNote(kind)}</span>
      )}
    </span>
  );
}
