import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { useRefreshControl } from '../hooks/useRefreshControl';

/** A screen's scrolling body, with its margins. `refetch` adds pull to refresh. */
export default function ScrollContent({ refetch, contentStyle, ...scrollProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(refetch)}
      contentContainerStyle={[styles.content, contentStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
