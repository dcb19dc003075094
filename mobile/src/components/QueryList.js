import { useQueryClient } from '@tanstack/react-query';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Column } from './Layout';
import { QueryView, StaleDataNotice } from './QueryView';
import { useContentStyle } from './Screen';
import { Skeleton } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

const getId = (item) => item.id;

/** A virtualized list of a query's items, with its states, paging and pull to refresh. */
export function QueryList({
  query,
  items = query.data,
  header,
  emptyState,
  skeletonShapes,
  offlineMessage,
  gap,
  ...listProps
}) {
  const contentStyle = useContentStyle(gap);
  const queryClient = useQueryClient();
  const refreshControl = useRefreshControl(() => queryClient.invalidateQueries());

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage && !query.isFetchNextPageError)
      query.fetchNextPage();
  }

  return (
    <FlatList
      data={query.error?.isRejection ? [] : items}
      keyExtractor={getId}
      contentContainerStyle={contentStyle}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <Column gap={12}>
          <StaleDataNotice query={query} offlineMessage={offlineMessage} />
          {header}
        </Column>
      }
      ListEmptyComponent={
        <View style={styles.emptyContainer}>
          <QueryView query={query} skeletonShapes={skeletonShapes}>
            {() => emptyState}
          </QueryView>
        </View>
      }
      ListFooterComponent={query.hasNextPage ? <NextPageStatus query={query} /> : null}
      {...listProps}
    />
  );
}

function NextPageStatus({ query }) {
  if (query.isFetchingNextPage) return <Skeleton shapes={['row']} />;
  return (
    <Button
      title="Load more"
      variant="secondary"
      onPress={() => query.fetchNextPage({ throwOnError: true })}
    />
  );
}

const styles = StyleSheet.create({ emptyContainer: { flexGrow: 1 } });
