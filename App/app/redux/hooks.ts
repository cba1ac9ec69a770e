import { createContext, use } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Dispatch, RootState } from './slices';

/** On a shared device, the dispatch that belongs to the person whose screens these are. */
export const ActorContext = createContext<Dispatch | null>(null);

export function useStoreDispatch(): Dispatch {
  const dispatch = useDispatch<Dispatch>();
  return use(ActorContext) ?? dispatch;
}

export const useStoreSelector = useSelector.withTypes<RootState>();
