import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionScrollView } from '@/components/progress/section-scroll-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { listContentStyle, ListSeparator } from '@/components/ui/list-screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { space } from '@/constants/theme';
import { useJournalEntries } from '@/hooks/use-journal-entries';
import { useSyncRefresh } from '@/hooks/use-sync-refresh';
import { useToday } from '@/hooks/use-today';

import { EntryCard } from './entry-card';
import { JournalOverview } from './journal-overview';

export function JournalSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshProps = useSyncRefresh();
  const today = useToday();
  const [query, setQuery] = useState('');
  const { entries, terms } = useJournalEntries(query);
  const isSearching = terms.length > 0;

  if (entries.length === 0 && !isSearching) {
    return (
      <SectionScrollView>
        <EmptyState
          icon="notebook-outline"
          title={t('journal.empty.title')}
          message={t('journal.empty.message')}
          action={{ label: t('journal.empty.action'), onPress: () => navigation.navigate('CheckIn') }}
        />
      </SectionScrollView>
    );
  }
  return (
    <FlashList
      {...refreshProps}
      data={entries}
      renderItem={({ item }) => <EntryCard checkIn={item} today={today} searchTerms={terms} />}
      keyExtractor={({ localDate }) => localDate}
      ListHeaderComponent={
        <Column gap="md" style={{ paddingBottom: space.md }}>
          <SearchField label={t('journal.search')} onSearch={setQuery} />
          {!isSearching && <JournalOverview today={today} />}
          {entries.length > 0 && (
            <SectionHeader title={t('journal.resultCount', { count: entries.length })} />
          )}
        </Column>
      }
      ListEmptyComponent={
        <EmptyState
          icon="text-search"
          title={t('journal.noResults.title')}
          message={t('journal.noResults.message')}
        />
      }
      ItemSeparatorComponent={ListSeparator}
      contentContainerStyle={listContentStyle}
      // The default would scroll the search field away to keep a visible entry in position.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
