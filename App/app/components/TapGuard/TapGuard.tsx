import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsFocused } from '@react-navigation/native';

export const DOUBLE_TAP_MS = 500;

interface TapGuardProps {
  /** Any text that changes when the buttons get another meaning. Each change blocks taps for a moment. */
  offer?: string;
  /** Guards them when they first appear, too. */
  fromStart?: boolean;
}

/** False for the length of a double tap after the offer changes, or its screen comes back. */
export function useIsSettled({
  offer = '',
  fromStart,
}: TapGuardProps): boolean {
  const shown = useIsFocused() && offer;
  const [settled, setSettled] = useState(fromStart ? null : shown);
  if (settled !== null && settled !== shown) setSettled(null);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(shown), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [shown]);
  return settled === shown;
}

/**
 * Gloves tap twice, and the second tap lands on whatever has taken the first button's place. This covers its parent
 * for a moment after its screen comes back. A cover, because Paper's buttons override a parent's pointerEvents in a browser.
 */
export function TapGuard(props: TapGuardProps): ReactElement | null {
  if (useIsSettled(props)) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
