import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';

import { listContentStyle, ListSeparator } from '@/components/ui/list-screen';
import type { Source } from '@/domain/source';

import { SourceCard } from './source-card';

interface SourceListProps {
  sources: Source[];
  /** A change scrolls the list back to its top. */
  query: string;
  header: ReactElement;
  emptyState: ReactElement;
}

function renderSource({ item }: { item: Source }): ReactElement {
  return <SourceCard source={item} />;
}

export function SourceList({ sources, query, header, emptyState }: SourceListProps): ReactElement {
  const listRef = useRef<FlashListRef<Source>>(null);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={sources}
      renderItem={renderSource}
      keyExtractor={(source) => source.id}
      getItemType={(source) => source.kind}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={listContentStyle}
      // The default would follow a visible card to its index in the new results.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
