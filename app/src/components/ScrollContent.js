import { useContext, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../constants/theme';
import { ScrollInsetContext } from '../context/ScrollInsetContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';

/** A screen's scrolling body, with its margins. `refetch` adds pull to refresh. */
export default function ScrollContent({ refetch, contentStyle, ...scrollProps }) {
  const scrollRef = useRef(null);
  useScrollToFocusedInput(scrollRef);
  const paddingBottom = spacing.lg + useContext(ScrollInsetContext);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(refetch)}
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
