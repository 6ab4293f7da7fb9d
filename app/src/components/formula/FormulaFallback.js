import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing } from '../../constants/theme';
import EmptyState from '../EmptyState';
import QueryContent from '../QueryContent';
import ScrollContent from '../ScrollContent';
import Skeleton from '../Skeleton';
import SkeletonCards from '../SkeletonCards';
import Toolbar from '../Toolbar';
import SavedFormulaLink from './SavedFormulaLink';

/** The screen's body while the shade has no product to choose. A saved recipe stays within reach. */
export default function FormulaFallback({ shadeQuery, savedFormula }) {
  const navigation = useNavigation();

  const skeleton = (
    <>
      <View style={styles.heading}>
        <Skeleton width={56} height={56} radius={radii.button} />
        <Skeleton width="45%" height={24} />
      </View>
      <Skeleton width="20%" />
      <Skeleton width="80%" height={sizes.compactControl} radius={radii.pill} />
      <Skeleton width="20%" />
      <Skeleton height={sizes.compactControl} radius={radii.input} />
      <SkeletonCards count={2} lineCount={5} />
    </>
  );
  const unavailableState = (
    <ScrollContent>
      <EmptyState
        icon="flask-outline"
        tone="accent"
        title="Formula not available"
        message="This shade can't be mixed in any product at the moment."
        actionTitle="Find another shade"
        onAction={() => navigation.popTo('Tabs', { screen: 'Formulate' })}
      />
    </ScrollContent>
  );

  return (
    <>
      {savedFormula && (
        <Toolbar>
          <SavedFormulaLink savedFormula={savedFormula} />
        </Toolbar>
      )}
      {shadeQuery.error?.code === 'not_found' ? (
        unavailableState
      ) : (
        <QueryContent query={shadeQuery} subject="the formula" skeleton={skeleton}>
          {() => unavailableState}
        </QueryContent>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
