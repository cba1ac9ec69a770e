import {
  type ReactElement,
  type Ref,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { darkTheme } from '@app/theme';

const BLINK_MS = 120;

/**
 * Darkens the viewfinder for a moment when its ref is called, for those who cannot feel the shutter's vibration.
 * It holds that state itself, or the whole camera would be drawn twice more while a photo is being saved.
 */
export function Blink({ ref }: { ref: Ref<() => void> }): ReactElement | null {
  const [dark, setDark] = useState(false);
  useImperativeHandle(ref, () => () => setDark(true), []);

  useEffect(() => {
    if (!dark) return;
    const timer = setTimeout(() => setDark(false), BLINK_MS);
    return () => clearTimeout(timer);
  }, [dark]);

  return dark ? <View style={[StyleSheet.absoluteFill, styles.dark]} /> : null;
}

const styles = StyleSheet.create({
  dark: { backgroundColor: darkTheme.colors.photoScrim },
});
