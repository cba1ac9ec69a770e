import { useDispatch, useSelector } from 'react-redux';

import type { Dispatch, RootState } from './slices';

export const useStoreDispatch = useDispatch.withTypes<Dispatch>();
export const useStoreSelector = useSelector.withTypes<RootState>();
