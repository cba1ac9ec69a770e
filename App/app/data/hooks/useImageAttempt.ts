import { useState } from 'react';

import { useOnline } from './useSession';

/** Props for an Image, or null once it has failed. A new connection or a new token is worth another try. */
export function useImageAttempt<Source>(
  source: Source | undefined,
): { source: Source; onError: () => void } | null {
  const attempt = JSON.stringify([source, useOnline()]);
  const [failed, setFailed] = useState<string>();
  if (!source || failed === attempt) return null;
  return { source, onError: () => setFailed(attempt) };
}
