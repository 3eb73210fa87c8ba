import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterBar } from '@/components/library/filter-bar';
import { SourceList } from '@/components/library/source-list';
import { EmptyState } from '@/components/ui/empty-state';
import { ListScreen } from '@/components/ui/list-screen';
import { SearchField } from '@/components/ui/search-field';
import { TabHeader } from '@/components/ui/tab-header';
import { NO_FILTERS, type SourceFilters } from '@/domain/library/source-filters';
import { type EmptyReason, useLibrarySources } from '@/hooks/use-library-sources';
import { useProfile } from '@/hooks/use-profile';

export function LibraryScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [query, setQuery] = useState('');
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [chosenFilters, setChosenFilters] = useState<Partial<SourceFilters>>({});
  const filters: SourceFilters = { ...NO_FILTERS, madhhab: profile?.madhhab ?? 'both', ...chosenFilters };
  const { sources, emptyReason } = useLibrarySources(query, filters);

  function changeFilters(changes: Partial<SourceFilters>): void {
    setChosenFilters((previousFilters) => ({ ...previousFilters, ...changes }));
  }

  const emptyStateActions: Record<EmptyReason, () => void> = {
    bookmarks: () => changeFilters({ category: 'all' }),
    filters: () => changeFilters(NO_FILTERS),
    query: () => {
      setQuery('');
      setSearchFieldKey((key) => key + 1);
    },
  };

  return (
    <ListScreen
      header={
        <>
          <TabHeader overline={t('library.overline')} title={t('library.title')} />
          <SearchField key={searchFieldKey} label={t('library.search')} onSearch={setQuery} />
        </>
      }
    >
      <SourceList
        sources={sources}
        query={query}
        header={<FilterBar filters={filters} resultCount={sources.length} onChange={changeFilters} />}
        emptyState={
          <EmptyState
            icon={emptyReason === 'bookmarks' ? 'bookmark-outline' : 'book-search-outline'}
            title={t(`library.empty.${emptyReason}.title`)}
            message={t(`library.empty.${emptyReason}.message`)}
            action={{
              label: t(`library.empty.${emptyReason}.action`),
              onPress: emptyStateActions[emptyReason],
            }}
          />
        }
      />
    </ListScreen>
  );
}
