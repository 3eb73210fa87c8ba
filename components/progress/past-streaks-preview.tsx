import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '@/components/ui/section-header';
import { listPastStreaks } from '@/domain/progress';
import { useStreaks } from '@/hooks/use-streaks';

import { PastStreakCard } from './past-streak-card';

const PREVIEW_COUNT = 3;

export function PastStreaksPreview(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pastStreaks = listPastStreaks(useStreaks());
  if (pastStreaks.length === 0) return null;

  const action = {
    label: t('common.seeAll'),
    onPress: (): void => navigation.navigate('PastStreaks'),
  };
  return (
    <>
      <SectionHeader
        title={t('journey.pastStreaks.title')}
        action={pastStreaks.length > PREVIEW_COUNT ? action : undefined}
      />
      {pastStreaks.slice(0, PREVIEW_COUNT).map((pastStreak) => (
        <PastStreakCard key={pastStreak.relapse.id} {...pastStreak} />
      ))}
    </>
  );
}
