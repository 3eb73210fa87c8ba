import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { buildExcerpt } from '@/domain/journal/journal-search';
import type { LocalDate } from '@/domain/local-date';
import { useEntryDescription } from '@/hooks/use-entry-description';
import type { CheckIn } from '@/store/records/record-types';

import { EntrySummary } from './entry-summary';

interface EntryCardProps {
  checkIn: CheckIn;
  today: LocalDate;
  searchTerms: readonly string[];
}

export function EntryCard({ checkIn, today, searchTerms }: EntryCardProps): ReactElement {
  const navigation = useNavigation();
  const description = useEntryDescription(checkIn, today);
  const excerpt = buildExcerpt(checkIn.journal ?? '', searchTerms);
  return (
    <PressableCard
      label={[...Object.values(description), excerpt].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('JournalEntry', { localDate: checkIn.localDate })}
    >
      <EntrySummary mood={checkIn.mood} {...description} />
      {excerpt !== '' && <AppText numberOfLines={3}>{excerpt}</AppText>}
    </PressableCard>
  );
}
