import type { ReactElement } from 'react';

import type { SharedTag } from '@stowshot/data';

import { Value } from './Value';

/** One photo's values. */
export function TagList({ tags }: { tags: SharedTag[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <dl className="tags">
      {tags.map(tag => (
        <div key={tag.tagItemId}>
          <dt>{tag.section ? `${tag.section} · ${tag.label}` : tag.label}</dt>
          <dd>
            <Value {...tag} />
          </dd>
        </div>
      ))}
    </dl>
  );
}
