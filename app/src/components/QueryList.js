import { ActivityIndicator, View } from 'react-native';
import { colors } from '../constants/theme';
import Button from './Button';
import List from './List';
import QueryContent from './QueryContent';

function renderPagingFooter(query) {
  if (query.isFetchingNextPage) {
    return (
      <View accessible aria-label="Loading more">
        <ActivityIndicator color={colors.primary} />
      </View>
    );
  }
  if (query.isFetchNextPageError) {
    return (
      <Button
        title="Couldn't load more. Try again"
        variant="secondary"
        onPress={query.fetchNextPage}
      />
    );
  }
  return null;
}

/** A List of a query's array, with every state. An infinite query loads its pages on scroll. */
export default function QueryList({ query, subject, skeleton, ...listProps }) {
  function handleEndReached() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  return (
    <QueryContent query={query} subject={subject} skeleton={skeleton}>
      {(items) => (
        <List
          items={items}
          refetch={query.refetch}
          onEndReached={handleEndReached}
          footer={renderPagingFooter(query)}
          {...listProps}
        />
      )}
    </QueryContent>
  );
}
