import { useMemo, useState } from 'react';
import { useIsShortWithKeyboard } from '../../hooks/useIsShortWithKeyboard';
import { useShadeSearch } from '../../hooks/useShadeSearch';
import { filterByColorFamily } from '../../utils/colorFamilies';
import ScrollContent from '../ScrollContent';
import SearchField from '../SearchField';
import Toolbar from '../Toolbar';
import ColorFamilyChips from './ColorFamilyChips';
import NoShadeResults from './NoShadeResults';
import ShadeGrid from './ShadeGrid';

/**
 * A search field, colour-family chips and a grid over a query's shades, with every state. `empty`
 * replaces them when the query has no shades. Other props go to ShadeGrid.
 */
export default function ShadeBrowser({ query, empty, ...gridProps }) {
  const [searchText, setSearchText] = useState('');
  const [family, setFamily] = useState(null);
  const shades = query.data;
  const familyShades = useMemo(
    () => shades && filterByColorFamily(shades, family),
    [shades, family],
  );
  const results = useShadeSearch(familyShades, searchText);
  const hasSpaceForChips = !useIsShortWithKeyboard();

  if (shades?.length === 0) return <ScrollContent refetch={query.refetch}>{empty}</ScrollContent>;
  return (
    <>
      <Toolbar>
        <SearchField
          placeholder="Code, name or hex"
          value={searchText}
          onChangeText={setSearchText}
        />
        {shades && hasSpaceForChips && (
          <ColorFamilyChips shades={shades} value={family} onChange={setFamily} />
        )}
      </Toolbar>
      <ShadeGrid
        query={query}
        shades={results}
        searchText={searchText}
        family={family}
        empty={
          <NoShadeResults
            searchText={searchText}
            onSearchClear={() => setSearchText('')}
            onFamilyClear={family && (() => setFamily(null))}
          />
        }
        {...gridProps}
      />
    </>
  );
}
