import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CircularProgress } from 'react-native-circular-progress';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { findNextMilestone } from '@/domain/milestones';
import { computeStreakDuration } from '@/domain/streaks';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/hooks/use-theme';

/** Keeps a dot visible at the start of a streak. */
const MIN_FILL_PERCENT = 0.5;

export function StreakRing({ startAt }: { startAt: Date }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCompact = useIsCompactScreen();
  const now = useNow();
  const { days, hours } = computeStreakDuration(startAt, now);
  const progress = findNextMilestone(startAt, now)?.progress ?? 1;
  const hoursText = t('common.hours', { count: hours });

  return (
    <Column
      accessible
      role="img"
      aria-label={t('home.streakLabel', { days: t('common.days', { count: days }), hours: hoursText })}
      align="center"
    >
      <CircularProgress
        size={isCompact ? 148 : 176}
        width={isCompact ? 9 : 11}
        rotation={0}
        lineCap="round"
        fill={Math.max(MIN_FILL_PERCENT, progress * 100)}
        tintColor={colors.primary}
        backgroundColor={colors.surface}
      >
        {() => (
          <>
            <AppText variant={isCompact || days > 999 ? 'headline' : 'display'}>{days}</AppText>
            <AppText
              variant={isCompact ? 'smallLabel' : 'label'}
              color="textSecondary"
              maxFontSizeMultiplier={1.15}
            >
              {t('home.streakUnit', { count: days, hours: hoursText })}
            </AppText>
          </>
        )}
      </CircularProgress>
    </Column>
  );
}
