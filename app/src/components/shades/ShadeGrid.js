import { useCallback } from 'react';
import { useShadeColumnCount } from '../../hooks/useShadeColumnCount';
import { parseHexSearch } from '../../utils/shadeSearch';
import List from '../List';
import QueryContent from '../QueryContent';
import HexSearchHeader from './HexSearchHeader';
import ShadeGridSkeleton from './ShadeGridSkeleton';
import ShadeTile from './ShadeTile';

const TILE_GAP = 10;

/**
 * A virtualized grid with the states of `query`. `shades` are those of its shades that match
 * `searchText` and the optional colour `family`. Other props go to List.
 */
export default function ShadeGrid({
  query,
  shades,
  searchText,
  family,
  onShadePress,
  ...listProps
}) {
  const columnCount = useShadeColumnCount();
  const isHexSearch = Boolean(shades?.[0]?.closeness);
  const renderShade = useCallback(
    (shade) => <ShadeTile shade={shade} onPress={onShadePress} />,
    [onShadePress],
  );

  return (
    <QueryContent query={query} subject="the shades" skeleton={<ShadeGridSkeleton />}>
      {() => (
        <List
          scrollResetKey={`${family} ${searchText}`}
          items={shades}
          renderItem={renderShade}
          columnCount={columnCount}
          gap={TILE_GAP}
          header={isHexSearch && <HexSearchHeader hex={parseHexSearch(searchText)} />}
          refetch={query.refetch}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}
