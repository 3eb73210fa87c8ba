import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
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
      <Row gap="md">
        <IconTile icon="history" />
        <Column flex={1}>
          <AppText variant="heading">{duration}</AppText>
          <AppText variant="caption" color="textSecondary">
            {period}
          </AppText>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
      {relapse.note !== null && <AppText numberOfLines={3}>{relapse.note}</AppText>}
    </PressableCard>
  );
}
