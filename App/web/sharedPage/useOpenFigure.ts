import { useCallback, useEffect, useState } from 'react';

import type { Figure, OpenFigure } from './figures';

/** The photo on which the viewer was opened. It takes an entry in the history, so a phone's Back closes it and stays on the page. */
export function useOpenFigure(): {
  opened: Figure | null;
  open: OpenFigure;
  close: () => void;
} {
  const [opened, setOpened] = useState<Figure | null>(null);
  useEffect(() => {
    const shut = (): void => setOpened(null);
    addEventListener('popstate', shut);
    return () => removeEventListener('popstate', shut);
  }, []);
  const open = useCallback((figure: Figure) => {
    history.pushState(null, '');
    setOpened(figure);
  }, []);
  return {
    opened,
    open,
    close() {
      setOpened(null);
      history.back();
    },
  };
}
