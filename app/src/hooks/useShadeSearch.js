import { useMemo } from 'react';
import { labIndex } from '../utils/nearestShades';
import { searchKeyIndex, searchShades } from '../utils/shadeSearch';
import { useShadeIndex } from './useShadeIndex';

/**
 * Returns `searchShades(shades, text)`, or undefined while `shades` is. It indexes `shades` before
 * the first keystroke, so the array must keep its identity between renders.
 */
export function useShadeSearch(shades, text) {
  useShadeIndex(searchKeyIndex, shades);
  useShadeIndex(labIndex, shades);
  return useMemo(() => shades && searchShades(shades, text), [shades, text]);
}
