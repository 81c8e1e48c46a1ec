import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { type PagedQuery, usePagedItems } from '../../hooks/usePagedItems';
import { spacing } from '../../theme/theme';
import { ListCardItem } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryState, type QueryStatus } from './QueryState';
import { ScreenList } from './ScreenList';
import { Column } from './Stack';

interface PagedListProps<Item> {
  query: PagedQuery<Item> & QueryStatus;
  errorTitle: string;
  emptyState: EmptyStateProps;
  renderItem(item: Item): ReactElement;
  /** `rows` joins the items into one card; with `cards`, each item renders its own. */
  layout?: 'rows' | 'cards';
  /** Shown first, in every state. */
  notice?: ReactNode;
  /** Shown directly above the loaded items. */
  header?: ReactNode;
}

/** A ScreenList of one paged endpoint, with its loading, error and empty states. */
export function PagedList<Item extends { id: string }>({
  query,
  errorTitle,
  emptyState,
  renderItem,
  layout = 'rows',
  notice,
  header,
}: PagedListProps<Item>) {
  const { items, loadNextPage } = usePagedItems(query);
  return (
    <ScreenList
      data={items}
      keyExtractor={item => item.id}
      onEndReached={loadNextPage}
      renderItem={({ item, index }) =>
        layout === 'cards' ? (
          <View style={styles.card}>{renderItem(item)}</View>
        ) : (
          <ListCardItem isFirst={index === 0} isLast={item === items?.at(-1)}>
            {renderItem(item)}
          </ListCardItem>
        )
      }
      ListHeaderComponent={
        <Column gap="md">
          {notice}
          <QueryState query={query} data={items} errorTitle={errorTitle}>
            {({ length }) => (
              <View>
                {header}
                {length === 0 && <EmptyState {...emptyState} />}
              </View>
            )}
          </QueryState>
        </Column>
      }
      ListFooterComponent={
        query.hasNextPage && query.isFetching ? (
          <ActivityIndicator style={styles.spinner} />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: spacing.md },
  card: { paddingBottom: spacing.md },
});
