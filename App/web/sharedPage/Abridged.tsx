import type { ReactElement } from 'react';

import { i18n } from '@stowshot/data';

const SHOWN = 6;

/** The start of a long list, with the rest folded away where the browser's Find still reaches it. */
export function Abridged({
  className,
  children,
}: {
  className?: string;
  children: ReactElement[];
}): ReactElement {
  const rest = children.slice(SHOWN);
  if (rest.length < 2) return <div className={className}>{children}</div>;
  return (
    <>
      <div className={className}>{children.slice(0, SHOWN)}</div>
      <details>
        <summary>
          {i18n.t(
            {
              id: '{count, number} more [values that are not listed]',
              message: '{count, number} more',
            },
            { count: rest.length },
          )}
        </summary>
        <div className={className}>{rest}</div>
      </details>
    </>
  );
}
