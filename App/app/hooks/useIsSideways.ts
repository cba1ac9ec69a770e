import { useWindowDimensions } from 'react-native';

import { size } from '@app/theme';

/** True on a phone that is held sideways, where height is scarce and width is not. */
export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width > size.sheet && height < size.sheet;
}
