import { useWindowDimensions } from 'react-native';

import { breakpoints } from '@app/theme';

export function useWidthClass(): 'phone' | 'tablet' | 'desk' {
  const { width } = useWindowDimensions();
  if (width >= breakpoints.desk) return 'desk';
  return width >= breakpoints.tablet ? 'tablet' : 'phone';
}
