import { useFocusEffect } from '@react-navigation/native';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { useCallback, useState } from 'react';
import { useStore } from 'react-redux';
import { selectRecentShadeIds } from '../store/recentShadesSlice';
import { labIndex } from '../utils/nearestShades';
import { suggestShades } from '../utils/suggestedShades';
import { useShadeCatalogue, useShadeLookup } from './useShadeCatalogue';
import { useShadeIndex } from './useShadeIndex';

// Memoized outside React, because the palette mounts again on every change of mode.
const getSuggestedShades = weakMapMemoize(suggestShades);

/** Reads the ids on mount and on focus only. A subscription would reorder the palette on each tap. */
function useRecentShadeIdsSnapshot() {
  const store = useStore();
  const [shadeIds, setShadeIds] = useState(() => selectRecentShadeIds(store.getState()));
  useFocusEffect(useCallback(() => setShadeIds(selectRecentShadeIds(store.getState())), [store]));
  return shadeIds;
}

/** The catalogue query, with the recent shades followed by suggested ones as its `data`. */
export function usePaletteShades() {
  const catalogueQuery = useShadeCatalogue();
  const shadesById = useShadeLookup();
  const isIndexed = useShadeIndex(labIndex, catalogueQuery.data);
  const recentShades = useRecentShadeIdsSnapshot()
    .map((shadeId) => shadesById.get(shadeId))
    .filter(Boolean);

  const hasRecentShades = recentShades.length > 0;
  const suggestedShades = isIndexed ? getSuggestedShades(catalogueQuery.data) : [];
  const shades = [...new Set([...recentShades, ...suggestedShades])];
  return {
    ...catalogueQuery,
    data: isIndexed || hasRecentShades ? shades : undefined,
    hasRecentShades,
  };
}
