import { useCallback, useMemo, useState } from 'react';
import EmptyState from '../components/EmptyState';
import List from '../components/List';
import QueryContent from '../components/QueryContent';
import DeleteSavedFormulaDialog from '../components/savedFormulas/DeleteSavedFormulaDialog';
import SavedFormulaCard from '../components/savedFormulas/SavedFormulaCard';
import Screen from '../components/Screen';
import SearchField from '../components/SearchField';
import SkeletonCards from '../components/SkeletonCards';
import StackHeader from '../components/StackHeader';
import Toolbar from '../components/Toolbar';
import { useFormatters } from '../hooks/useFormatters';
import { useIsOffline } from '../hooks/useIsOffline';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { useSavedFormulas } from '../hooks/useSavedFormulas';
import { getFormulaParams, searchSavedFormulas } from '../utils/savedFormulas';

export default function SavedFormulasScreen({ navigation }) {
  const isOffline = useIsOffline();
  const { formatCount } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const [formulaToDelete, setFormulaToDelete] = useState(null);
  const query = useSavedFormulas();
  useRefetchOnFocus(query);

  const hasSavedFormulas = query.data?.length > 0;
  const matches = useMemo(
    () => searchSavedFormulas(query.data ?? [], searchText),
    [query.data, searchText],
  );

  const renderItem = useCallback(
    (savedFormula) => (
      <SavedFormulaCard
        savedFormula={savedFormula}
        isDeleteDisabled={isOffline}
        onPress={() =>
          savedFormula.isAvailable && !isOffline
            ? navigation.navigate('Formula', getFormulaParams(savedFormula))
            : navigation.navigate('SavedRecipe', { savedFormulaId: savedFormula.id })
        }
        onDelete={() => setFormulaToDelete(savedFormula)}
      />
    ),
    [isOffline, navigation],
  );

  const emptyState = hasSavedFormulas ? (
    <EmptyState
      icon="search-outline"
      title="No formulas found"
      message="Try part of the customer, job, shade or product."
      actionTitle="Show all"
      onAction={() => setSearchText('')}
    />
  ) : (
    <EmptyState
      title="No saved formulas yet"
      message="Save a formula with a customer's name, and mix the same colour next year."
      actionTitle="Find a shade"
      onAction={() => navigation.popTo('Tabs', { screen: 'Formulate' })}
    />
  );

  return (
    <Screen
      header={
        <StackHeader
          title="Saved formulas"
          caption={hasSavedFormulas && formatCount(matches.length, 'formula')}
        />
      }
      offlineMessage="Recipes open as saved, without a price."
    >
      {hasSavedFormulas && (
        <Toolbar>
          <SearchField
            placeholder="Customer, job or shade"
            value={searchText}
            onChangeText={setSearchText}
          />
        </Toolbar>
      )}
      <QueryContent
        query={query}
        subject="your saved formulas"
        skeleton={<SkeletonCards count={6} thumbnailSize={56} lineCount={3} />}
      >
        {() => (
          <List
            scrollResetKey={searchText}
            items={matches}
            renderItem={renderItem}
            refetch={query.refetch}
            empty={emptyState}
          />
        )}
      </QueryContent>
      {formulaToDelete && (
        <DeleteSavedFormulaDialog
          savedFormula={formulaToDelete}
          onClose={() => setFormulaToDelete(null)}
        />
      )}
    </Screen>
  );
}
