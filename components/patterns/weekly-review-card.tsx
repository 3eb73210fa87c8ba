import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekStrip } from '@/components/journal/week-strip';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { sizes } from '@/constants/theme';
import { MIN_EVENT_COUNT } from '@/domain/programme/patterns';
import { useWeeklyReview } from '@/hooks/use-patterns';
import { useTriggerLabel } from '@/hooks/use-trigger-label';

function Observation({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row gap="sm" align="flex-start">
      <Icon name={icon} size={sizes.smallIcon} color="textSecondary" />
      <AppText variant="caption" style={{ flex: 1 }}>
        {text}
      </AppText>
    </Row>
  );
}

export function WeeklyReviewCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getTriggerLabel = useTriggerLabel();
  const review = useWeeklyReview();
  if (!review) return null;

  const { cleanDayCount, dayCount, checkInCount, meanUrge, previousMeanUrge, topTrigger } = review;
  const counts = { checkIns: checkInCount, sos: review.sosCount, lessons: review.lessonCount };
  const totals = (['checkIns', 'sos', 'lessons'] as const)
    .filter((name) => counts[name] > 0)
    .map((name) => t(`programme.review.${name}`, { count: counts[name] }));

  function describeUrges(): string {
    if (meanUrge === null) return t('programme.review.tooFewCheckIns', { count: MIN_EVENT_COUNT });
    if (previousMeanUrge === null) return t('programme.review.urge', { meanUrge });
    return t('programme.review.urgeComparison', { meanUrge, previousMeanUrge });
  }

  return (
    <Column>
      <SectionHeader
        title={t('programme.review.title')}
        action={{ label: t('programme.review.action'), onPress: () => navigation.navigate('Patterns') }}
      />
      <Card>
        <Column>
          <AppText variant="heading">
            {cleanDayCount > 0
              ? t('programme.review.cleanDays', { cleanDayCount, dayCount })
              : t('programme.review.noCleanDays')}
          </AppText>
          {totals.length > 0 && (
            <AppText variant="caption" color="textSecondary">
              {totals.join(' · ')}
            </AppText>
          )}
        </Column>
        {checkInCount > 0 && <WeekStrip series={review.series} />}
        <Observation icon="waves" text={describeUrges()} />
        {topTrigger && (
          <Observation
            icon="tag-outline"
            text={t('programme.patterns.triggers.sentence', {
              trigger: getTriggerLabel(topTrigger.trigger),
              count: topTrigger.count,
              totalCount: checkInCount,
            })}
          />
        )}
      </Card>
    </Column>
  );
}
