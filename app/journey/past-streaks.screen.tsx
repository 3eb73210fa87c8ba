import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PastStreakCard } from '@/components/progress/past-streak-card';
import { EmptyState } from '@/components/ui/empty-state';
import { listContentStyle, ListScreen, ListSeparator } from '@/components/ui/list-screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { listPastStreaks } from '@/domain/progress';
import { useStreaks } from '@/hooks/use-streaks';

export function PastStreaksScreen(): ReactElement {
  const { t } = useTranslation();
  const pastStreaks = listPastStreaks(useStreaks());
  return (
    <ListScreen header={<ScreenHeader title={t('journey.pastStreaks.title')} />}>
      <FlashList
        data={pastStreaks}
        renderItem={({ item }) => <PastStreakCard {...item} />}
        keyExtractor={({ relapse }) => relapse.id}
        ListEmptyComponent={
          <EmptyState
            icon="history"
            title={t('journey.pastStreaks.empty.title')}
            message={t('journey.pastStreaks.empty.message')}
          />
        }
        ItemSeparatorComponent={ListSeparator}
        contentContainerStyle={listContentStyle}
      />
    </ListScreen>
  );
}
