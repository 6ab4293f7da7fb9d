import { useState } from 'react';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import FanDeckList from '../components/shades/FanDeckList';
import NoShadeResults from '../components/shades/NoShadeResults';
import PartialCatalogueBanner from '../components/shades/PartialCatalogueBanner';
import ShadeGrid from '../components/shades/ShadeGrid';
import TabHeader from '../components/TabHeader';
import Toolbar from '../components/Toolbar';
import { useOpenShade } from '../hooks/useOpenShade';
import { useShadeCatalogue } from '../hooks/useShadeCatalogue';
import { useShadeSearch } from '../hooks/useShadeSearch';
import { useWindowSize } from '../hooks/useWindowSize';

const SEARCH_LABEL = 'Search every deck by code or name';

export default function FanDecksScreen() {
  const [searchText, setSearchText] = useState('');
  const catalogue = useShadeCatalogue();
  const results = useShadeSearch(catalogue.data, searchText);
  const openShade = useOpenShade();
  const { isNarrow } = useWindowSize();
  const isSearching = searchText.trim() !== '';

  return (
    <Screen header={<TabHeader title="Fan decks" />}>
      <Toolbar>
        <SearchField
          label={SEARCH_LABEL}
          placeholder={isNarrow ? 'Search every deck' : SEARCH_LABEL}
          value={searchText}
          onChangeText={setSearchText}
        />
        {isSearching && <PartialCatalogueBanner catalogue={catalogue} />}
      </Toolbar>
      {isSearching ? (
        <ShadeGrid
          query={catalogue}
          shades={results}
          searchText={searchText}
          onShadePress={openShade}
          empty={
            <NoShadeResults
              searchText={searchText}
              clearTitle="Browse the decks"
              onSearchClear={() => setSearchText('')}
            />
          }
        />
      ) : (
        <FanDeckList refetch={catalogue.refetch} />
      )}
    </Screen>
  );
}
