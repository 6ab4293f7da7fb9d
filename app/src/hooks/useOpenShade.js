import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a stable `openShade(shade)`, which pushes its Shade detail, also from another shade's. */
export function useOpenShade() {
  const navigation = useNavigation();
  return useCallback(
    (shade) => {
      // The second tap of a double tap arrives after the screen has lost focus.
      if (!navigation.isFocused()) return;
      navigation.push('ShadeDetail', { shadeId: shade.id });
    },
    [navigation],
  );
}
