import { useCallback, useSyncExternalStore } from 'react';

/**
 * Builds `shadeIndex` for `shades`, one batch per timer so that taps and frames run in between.
 * Returns true once reading the index no longer blocks. `shades` is undefined while they load.
 */
export function useShadeIndex(shadeIndex, shades) {
  const startBuild = useCallback(
    (onReady) => {
      let timer;
      function scheduleBatch() {
        if (shadeIndex.isReady(shades)) return onReady();
        timer = setTimeout(() => {
          shadeIndex.addBatch(shades);
          scheduleBatch();
        });
      }
      if (shades) scheduleBatch();
      return () => clearTimeout(timer);
    },
    [shadeIndex, shades],
  );
  return useSyncExternalStore(startBuild, () => Boolean(shades) && shadeIndex.isReady(shades));
}
