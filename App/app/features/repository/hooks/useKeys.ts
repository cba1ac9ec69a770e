import { useEffect, useEffectEvent } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { useDevice } from '@app/device';

/** Answers these keys, wherever the keyboard's focus is, while the screen is on top. */
export function useKeys(actions: Record<string, () => void>): void {
  const device = useDevice();
  const onTop = useIsFocused();
  const press = useEffectEvent((key: string) => actions[key]?.());
  useEffect(
    () => (onTop ? device.watchKeys?.(key => press(key)) : undefined),
    [device, onTop],
  );
}
