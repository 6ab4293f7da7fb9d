import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { addRecentShade, selectRecentShadeIds } from '../store/recentShadesSlice';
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

/** Makes `shadeId` the most recent shade. It is undefined until the shade is known to exist. */
export function useRecordRecentShade(shadeId) {
  const dispatch = useDispatch();
  useEffect(() => {
    if (shadeId) dispatch(addRecentShade(shadeId));
  }, [dispatch, shadeId]);
}
