import { useCallback, useEffect, useState } from 'react';

import type { OpenFigure } from './figures';

/** The number of the photo on which the viewer was opened. It takes an entry in the history, so a phone's Back closes it and stays on the page. */
export function useOpenFigure(): {
  opened: number | null;
  open: OpenFigure;
  close: () => void;
} {
  const [opened, setOpened] = useState<number | null>(null);
  useEffect(() => {
    const shut = (): void => setOpened(null);
    addEventListener('popstate', shut);
    return () => removeEventListener('popstate', shut);
  }, []);
  const open = useCallback((number: number) => {
    history.pushState(null, '');
    setOpened(number);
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
