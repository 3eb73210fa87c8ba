import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { computeStreakDays } from '@/domain/streaks';
import { useClockSelector } from '@/hooks/use-clock-selector';
import { useDateFormat } from '@/hooks/use-date-format';
import { useUserSex } from '@/hooks/use-user-sex';

import { PartnerHero } from './partner-hero';

export function PartnerStreakCard({ startAt }: { startAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const sex = useUserSex();
  const streakDays = useClockSelector((now) => computeStreakDays(new Date(startAt), now));

  return (
    <PartnerHero>
      <AppText variant="smallLabel" color="textSecondary">
        {t(`partner.streak.title.${sex}`)}
      </AppText>
      <AppText variant="headline">{t('common.days', { count: streakDays })}</AppText>
      <AppText variant="caption" color="textSecondary">
        {t('partner.streak.since', { date: formatDate(startAt, 'longDate') })}
      </AppText>
    </PartnerHero>
  );
}
