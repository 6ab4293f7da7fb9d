import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_TIMEOUT_MS = 550;

/** Covers its parent after mounting, so that the second tap of a double tap reaches no control. */
export default function DoubleTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isActive) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} testID="double-tap-guard" />;
}
