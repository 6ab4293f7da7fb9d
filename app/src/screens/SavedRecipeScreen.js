import { useState } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import TinLabelSheet from '../components/formula/TinLabelSheet';
import IconButton from '../components/IconButton';
import QueryContent from '../components/QueryContent';
import SavedRecipeContent from '../components/savedFormulas/SavedRecipeContent';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import SkeletonCards from '../components/SkeletonCards';
import StackHeader from '../components/StackHeader';
import { useIsOffline } from '../hooks/useIsOffline';
import { useJobForm } from '../hooks/useJobForm';
import { useSavedFormula } from '../hooks/useSavedFormulas';
import { getFormulaParams } from '../utils/savedFormulas';

/** A saved formula's dated recipe, without a price. It needs no connection. */
export default function SavedRecipeScreen({ navigation, route }) {
  const isOffline = useIsOffline();
  const [isTinLabelOpen, setIsTinLabelOpen] = useState(false);
  const query = useSavedFormula(route.params.savedFormulaId);
  const savedFormula = query.data;
  const jobForm = useJobForm(savedFormula);

  function renderFooter() {
    if (savedFormula?.isAvailable) {
      return (
        <Button
          title="Get today's price"
          isDisabled={isOffline}
          onPress={() => navigation.navigate('Formula', getFormulaParams(savedFormula))}
        />
      );
    }
    if (!savedFormula?.shadeId) return null;
    return (
      <Button
        title="Find an alternative"
        onPress={() => navigation.navigate('ShadeDetail', { shadeId: savedFormula.shadeId })}
      />
    );
  }

  return (
    <Screen
      header={
        <StackHeader title="Saved recipe">
          {savedFormula && (
            <IconButton
              icon="print-outline"
              label="Tin label"
              onPress={() => setIsTinLabelOpen(true)}
            />
          )}
        </StackHeader>
      }
      offlineMessage="This is the recipe as saved, without a price."
      footer={renderFooter()}
    >
      <QueryContent
        query={query}
        subject="this recipe"
        skeleton={<SkeletonCards count={3} lineCount={4} />}
      >
        {() => (
          <ScrollContent refetch={query.refetch}>
            {savedFormula ? (
              <SavedRecipeContent savedFormula={savedFormula} />
            ) : (
              <EmptyState
                icon="bookmark-outline"
                title="Recipe not found"
                message="It may have been deleted on another phone."
                actionTitle="See saved formulas"
                onAction={() => navigation.popTo('SavedFormulas')}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
      {savedFormula && isTinLabelOpen && (
        <TinLabelSheet
          recipe={savedFormula.recipe}
          savedAt={savedFormula.createdAt}
          jobForm={jobForm}
          onClose={() => setIsTinLabelOpen(false)}
        />
      )}
    </Screen>
  );
}
