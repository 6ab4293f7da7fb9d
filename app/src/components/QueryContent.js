import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { useIsOffline } from '../hooks/useIsOffline';
import { getErrorMessage } from '../utils/errors';
import EmptyState from './EmptyState';
import ScrollContent from './ScrollContent';

/**
 * Renders `children(data)` whenever the query has data, also after a failed refresh. Until then it
 * fills the screen's body with the offline, error or loading state. `subject` completes "Couldn't
 * load …", as in "your orders".
 */
export default function QueryContent({ query, subject, skeleton, children }) {
  const isOffline = useIsOffline();
  if (query.data !== undefined) return children(query.data);

  if (isOffline) {
    return (
      <ScrollContent>
        <EmptyState
          icon="cloud-offline-outline"
          title="Not on this phone yet"
          message={`Connect to the internet to load ${subject}.`}
        />
      </ScrollContent>
    );
  }
  if (query.isError) {
    return (
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={`Couldn't load ${subject}`}
          message={getErrorMessage(query.error)}
          actionTitle="Try again"
          onAction={query.refetch}
        />
      </ScrollContent>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={`Loading ${subject}`} style={styles.loading}>
      {skeleton}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    overflow: 'hidden',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
});
