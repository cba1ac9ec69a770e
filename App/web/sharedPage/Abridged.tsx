import type { ReactElement } from 'react';

const SHOWN = 4;

/** The start of a long list, with the rest folded away where the browser's Find still reaches it. */
export function Abridged({
  children,
}: {
  children: ReactElement[];
}): ReactElement {
  const rest = children.slice(SHOWN);
  if (rest.length < 2) return <>{children}</>;
  return (
    <>
      {children.slice(0, SHOWN)}
      <details>
        <summary>{rest.length.toLocaleString('en')} more</summary>
        {rest}
      </details>
    </>
  );
}
