import { mdiCheck, mdiClose } from '@mdi/js';
import type { ReactElement } from 'react';

import {
  invalidValueNote,
  type Presentation,
  readDrawing,
  type SharedTag,
} from '@stowshot/data';

import { Glyph } from './Glyph';
import { Ink } from './Ink';

type ValueProps = Pick<SharedTag, 'kind' | 'shown'> &
  Partial<Pick<SharedTag, 'valid' | 'flagged'>>;

function Characters({
  text,
  monospaced,
  grouped,
  result,
}: Presentation): ReactElement {
  if (result === 'pass' || result === 'fail')
    return (
      <strong className={result === 'pass' ? 'result done' : 'result'}>
        <Glyph path={result === 'pass' ? mdiCheck : mdiClose} />
        {text}
      </strong>
    );
  if (!grouped)
    return <bdi className={monospaced ? 'mono' : undefined}>{text}</bdi>;
  // The gaps are margins, so that a number is copied and found without spaces.
  return (
    <span className="mono grouped">
      {text.split(' ').map((group, index) => (
        <span key={index}>{group}</span>
      ))}
    </span>
  );
}

export function Value({
  kind,
  shown,
  valid = true,
  flagged,
}: ValueProps): ReactElement {
  return (
    <span className={flagged || !valid ? 'value wrong' : 'value'}>
      <Ink drawing={readDrawing(shown.drawing)} pen="ballpoint" />
      <Characters {...shown} />
      {!valid && (
        <span className="caption wrong">{invalidValueNote(kind)}</span>
      )}
    </span>
  );
}
