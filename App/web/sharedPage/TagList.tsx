import type { ReactElement } from 'react';

import {
  displayTagValue,
  isFailedCheck,
  isNumberKind,
  type SharedTag,
} from '@stowshot/data';

import { Abridged } from './Abridged';

function Value({ kind, value, valid }: SharedTag): ReactElement {
  const shown = displayTagValue(kind, value);
  if (isFailedCheck(kind, value))
    return (
      <div>
        <strong className="wrong">{shown}</strong>
      </div>
    );
  return (
    <div>
      <bdi className={isNumberKind(kind) || kind === 'qr' ? 'mono' : undefined}>
        {shown}
      </bdi>
      {!valid && <strong className="wrong caption"> Invalid</strong>}
    </div>
  );
}

/** A line for each tag item, with its distinct values. */
export function TagList({ tags }: { tags: SharedTag[] }): ReactElement | null {
  const lines = new Map<
    string,
    { item: SharedTag; values: Map<string, SharedTag> }
  >();
  for (const tag of tags) {
    const line = lines.get(tag.tagItemId) ?? {
      item: tag,
      values: new Map<string, SharedTag>(),
    };
    line.values.set(tag.value, tag);
    lines.set(tag.tagItemId, line);
  }
  if (lines.size === 0) return null;

  return (
    <dl className="tags">
      {[...lines.values()].map(({ item, values }) => (
        <div key={item.tagItemId}>
          <dt>
            {item.section ? `${item.section} · ${item.label}` : item.label}
          </dt>
          <dd>
            <Abridged>
              {[...values.values()].map(tag => (
                <Value key={tag.value} {...tag} />
              ))}
            </Abridged>
          </dd>
        </div>
      ))}
    </dl>
  );
}
