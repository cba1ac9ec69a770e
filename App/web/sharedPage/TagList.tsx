import type { ReactElement } from 'react';

import { countOf, type SharedTag, tagValueError } from '@stowshot/data';

import { Abridged } from './Abridged';
import { Value } from './Value';

type Alike = [first: SharedTag, ...others: SharedTag[]];

function groupBy(field: 'tagItemId' | 'value', tags: SharedTag[]): Alike[] {
  const groups = new Map<string, Alike>();
  for (const tag of tags) {
    const group = groups.get(tag[field]);
    if (group) group.push(tag);
    else groups.set(tag[field], [tag]);
  }
  return [...groups.values()];
}

function Line({ tags }: { tags: Alike }): ReactElement {
  const [{ section, label }] = tags;
  return (
    <div>
      <dt>{section ? `${section} · ${label}` : label}</dt>
      <dd>
        <Abridged>
          {groupBy('value', tags).map(({ 0: tag, length }) => (
            <div key={tag.value}>
              <Value {...tag} />
              {length > 1 && (
                <span className="caption"> on {countOf(length, 'photo')}</span>
              )}
              {!tag.valid && (
                <p className="wrong caption">
                  {tagValueError(tag.kind, tag.value)}
                </p>
              )}
            </div>
          ))}
        </Abridged>
      </dd>
    </div>
  );
}

/** A line for each tag item, with its distinct values. */
export function TagList({ tags }: { tags: SharedTag[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <dl className="tags">
      {groupBy('tagItemId', tags).map(ofItem => (
        <Line key={ofItem[0].tagItemId} tags={ofItem} />
      ))}
    </dl>
  );
}
