import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import { type DayPeriod, getDayPeriod } from '@/domain/programme/hardest-hours';
import type {
  HoursPattern,
  Pattern,
  TrendPattern,
  TriggersPattern,
  WeekdaysPattern,
} from '@/domain/programme/patterns';
import { computeMean } from '@/domain/programme/statistics';

import { usePatternFormat } from './use-pattern-format';
import { useTriggerLabel } from './use-trigger-label';

const DAY_PERIOD_ICONS: Record<DayPeriod, IconName> = {
  morning: 'weather-sunset-up',
  afternoon: 'white-balance-sunny',
  evening: 'weather-sunset-down',
  night: 'weather-night',
};

const TREND_ICONS = { falling: 'trending-down', rising: 'trending-up', none: 'trending-neutral' } as const;

interface PatternDescription {
  icon: IconName;
  title: string;
  sentence: string;
}

export function usePatternDescription(pattern: Pattern): PatternDescription {
  const { t } = useTranslation();
  const { formatHour, formatWeekdays } = usePatternFormat();
  const getTriggerLabel = useTriggerLabel();
  const { isSignificant, totalCount } = pattern;
  const titleKey = isSignificant ? 'title' : 'neutralTitle';
  const sentenceKey = isSignificant ? 'sentence' : 'neutralSentence';

  function describeHours(hours: HoursPattern): PatternDescription {
    const dayPeriod = getDayPeriod(hours);
    return {
      icon: isSignificant ? DAY_PERIOD_ICONS[dayPeriod] : 'clock-outline',
      title: t(`programme.patterns.hours.titles.${isSignificant ? dayPeriod : 'none'}`),
      sentence: t(`programme.patterns.hours.${sentenceKey}`, {
        count: hours.count,
        totalCount,
        events: t(`programme.patterns.hours.events.${hours.eventKind}`),
        startTime: formatHour(hours.startHour),
        endTime: formatHour(hours.startHour + hours.bins.length),
      }),
    };
  }

  function describeWeekdays({ bins, count }: WeekdaysPattern): PatternDescription {
    const weekdays = formatWeekdays(bins);
    return {
      icon: 'calendar-week',
      title: t(`programme.patterns.weekdays.${titleKey}`, { weekdays }),
      sentence: t(`programme.patterns.weekdays.${sentenceKey}`, { weekdays, count, totalCount }),
    };
  }

  function describeTriggers(triggers: TriggersPattern): PatternDescription {
    const trigger = getTriggerLabel(triggers.trigger);
    return {
      icon: 'tag-outline',
      title: t(`programme.patterns.triggers.${titleKey}`, { trigger }),
      sentence: t('programme.patterns.triggers.sentence', { trigger, count: triggers.count, totalCount }),
    };
  }

  function describeTrend({ earlierLevels, laterLevels }: TrendPattern): PatternDescription {
    const earlierMean = computeMean(earlierLevels);
    const laterMean = computeMean(laterLevels);
    const direction = laterMean < earlierMean ? 'falling' : 'rising';
    const trend = isSignificant ? direction : 'none';
    return {
      icon: TREND_ICONS[trend],
      title: t(`programme.patterns.trend.titles.${trend}`),
      sentence: t('programme.patterns.trend.sentence', {
        earlierCount: earlierLevels.length,
        earlierMean: earlierMean.toFixed(1),
        laterCount: laterLevels.length,
        laterMean: laterMean.toFixed(1),
      }),
    };
  }

  switch (pattern.kind) {
    case 'hours':
      return describeHours(pattern);
    case 'weekdays':
      return describeWeekdays(pattern);
    case 'triggers':
      return describeTriggers(pattern);
    case 'trend':
      return describeTrend(pattern);
  }
}
