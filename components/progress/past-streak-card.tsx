import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Icon } from '@/components/ui/icon';
import type { PastStreak } from '@/domain/progress';
import { computeStreakDuration } from '@/domain/streaks';
import { useDateFormat } from '@/hooks/use-date-format';

export function PastStreakCard({ startAt, relapse }: PastStreak): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const { days, hours } = computeStreakDuration(new Date(startAt), new Date(relapse.occurredAt));
  const duration = days > 0 ? t('common.days', { count: days }) : t('common.hours', { count: hours });
  const period = t('journey.pastStreaks.period', {
    start: formatDate(startAt, 'mediumDate'),
    end: formatDate(relapse.occurredAt, 'mediumDate'),
  });

  return (
    <PressableCard
      label={[duration, period, relapse.note].filter(Boolean).join(', ')}
      accessibilityHint={t('journey.pastStreaks.hint')}
      onPress={() => navigation.navigate('EditRelapse', { relapseId: relapse.id })}
    >
      <CardHeader
        icon="history"
        title={duration}
        subtitle={period}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
      />
      {relapse.note !== null && <AppText numberOfLines={3}>{relapse.note}</AppText>}
    </PressableCard>
  );
}
