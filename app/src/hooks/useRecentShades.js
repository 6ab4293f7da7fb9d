import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectRecentShadeIds } from '../store/recentShadesSlice';
import { useShadeLookup } from './useShadeCatalogue';

/** Returns the recent shades that are still in the catalogue, newest first. */
export function useRecentShades() {
  const shadeIds = useSelector(selectRecentShadeIds);
  const shadesById = useShadeLookup();
  return useMemo(
    () => shadeIds.map((shadeId) => shadesById.get(shadeId)).filter(Boolean),
    [shadeIds, shadesById],
  );
}
