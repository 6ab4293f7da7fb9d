import { FlashList } from '@shopify/flash-list';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../constants/theme';
import { ScrollInsetContext } from '../context/ScrollInsetContext';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { useScrollToFocusedInput } from '../hooks/useScrollToFocusedInput';
import ScrollContent from './ScrollContent';

// FlashList otherwise holds its position when rows are added at the top, which hides them.
const SCROLL_ANCHORING = { disabled: true };

function getItemId(item) {
  return item.id;
}

/**
 * A virtualized list or grid with the screen's margins. `renderItem` receives the item; keep it
 * stable so that unchanged rows do not re-render. `empty` replaces the rows when there are none.
 * The list returns to its top when `scrollResetKey`, such as a search text, changes.
 */
export default function List({
  items,
  renderItem,
  columnCount = 1,
  gap = spacing.md,
  header,
  footer,
  empty,
  refetch,
  scrollResetKey,
  ...listProps
}) {
  const listRef = useRef(null);
  useScrollToFocusedInput(listRef);
  const bottomInset = useContext(ScrollInsetContext);
  const refreshControl = useRefreshControl(refetch);
  const renderCell = useCallback(
    ({ item, index }) => (
      <View style={[styles.cell, getCellSpacing(gap)]}>{renderItem(item, index)}</View>
    ),
    [renderItem, gap],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  if (items.length === 0) {
    return (
      <ScrollContent refetch={refetch}>
        {header}
        {empty}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderCell}
      keyExtractor={getItemId}
      numColumns={columnCount}
      ListHeaderComponent={
        header ? <View style={[getCellSpacing(gap), styles.header]}>{header}</View> : null
      }
      ListFooterComponent={footer ? <View style={getCellSpacing(gap)}>{footer}</View> : null}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg - gap / 2,
        paddingTop: spacing.xs,
        paddingBottom: spacing.lg - gap + bottomInset,
      }}
      {...listProps}
    />
  );
}

function getCellSpacing(gap) {
  return { paddingHorizontal: gap / 2, paddingBottom: gap };
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
