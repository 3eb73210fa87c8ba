import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { listContentStyle, ListSeparator } from '@/components/ui/list-screen';
import { space } from '@/constants/theme';
import { usePullToRefresh } from '@/hooks/use-pull-to-refresh';

import { QueryPlaceholder, type RemoteQuery } from './query-placeholder';

interface PagedQuery<Item> extends RemoteQuery {
  currentData?: { pages: { items: Item[] }[] };
  hasNextPage: boolean;
  fetchNextPage: () => Promise<unknown>;
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  emptyState: ReactElement;
}

/** A new first item scrolls into view only when the list is within this distance of its start. */
const SCROLL_ANCHORING = { autoscrollToTopThreshold: 80 };

export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  header,
  emptyState,
}: PagedListProps<Item>): ReactElement {
  const { currentData, error, hasNextPage, isFetching, fetchNextPage } = query;
  const refreshProps = usePullToRefresh(query.refetch);
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData]);

  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={() => {
        if (hasNextPage && !isFetching && error === undefined) void fetchNextPage();
      }}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={listContentStyle}
      ItemSeparatorComponent={ListSeparator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={items ? emptyState : <QueryPlaceholder query={query} />}
      ListFooterComponent={<NextPageButton query={query} />}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

export function NextPageButton({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t('community.showMore')}
      variant="text"
      isLoading={query.isFetching}
      onPress={query.fetchNextPage}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: space.md },
  footer: { paddingTop: space.md },
});
