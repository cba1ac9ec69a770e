import type { ReactElement } from 'react';

import { type SharedTag, withTitle } from '@stowshot/data';

import { Value } from './Value';

/** One photo's values. */
export function TagList({ tags }: { tags: SharedTag[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <dl className="tags">
      {tags.map(tag => (
        <div key={tag.tagItemId}>
          <dt>{withTitle({ label: tag.label, title: tag.section ?? '' })}</dt>
          <dd>
            <Value {...tag} />
          </dd>
        </div>
      ))}
    </dl>
  );
}
