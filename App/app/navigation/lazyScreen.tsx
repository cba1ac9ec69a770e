import { type ComponentType, lazy, type ReactElement, useState } from 'react';

import { useLanguage } from '@app/language';

export interface LazyScreen<Props> {
  (props: Props): ReactElement;
  preload: () => Promise<unknown>;
}

/** A screen whose code the website fetches apart from its first load. Once preloaded, it opens with no spinner. */
export function lazyScreen<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyScreen<Props> {
  let loaded: ComponentType<Props> | undefined;
  const preload = async (): Promise<ComponentType<Props>> =>
    (loaded ??= await load());
  const Waiting = lazy(async () => ({ default: await preload() }));

  function Screen(props: Props): ReactElement {
    // Chosen once: swapping one for the other would lose the screen's state.
    const [Component] = useState<ComponentType<Props>>(() => loaded ?? Waiting);
    // The navigator shields a screen from what is redrawn above it.
    useLanguage();
    return <Component {...props} />;
  }
  return Object.assign(Screen, { preload });
}
