import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { lowerTapShield, useTapShieldStore } from '../../stores';

const DOUBLE_TAP_MS = 400;

/** Covers its parent for a moment after `raiseTapShield`. The app has one, and so has each overlay above it. */
export function TapShield(): ReactNode {
  const raising = useTapShieldStore((shield) => shield.raising);

  useEffect(() => {
    const timer = raising && setTimeout(lowerTapShield, DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [raising]);

  return raising && <View testID="tap-shield" collapsable={false} style={StyleSheet.absoluteFill} />;
}
