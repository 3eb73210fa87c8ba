import { useTranslation } from 'react-i18next';

import { CERTIFICATE_AYAH_IDS } from '@/data/featured-sources';
import { getSource } from '@/data/source-catalogue';
import type { Certificate } from '@/domain/certificate';
import { listEarnedTimes } from '@/domain/milestone-status';
import type { MilestoneDays } from '@/domain/milestones';

import { useDateFormat } from './use-date-format';
import { useNow } from './use-now';
import { useProfile } from './use-profile';
import { useAwards } from './use-streaks';

/** Returns null until the milestone is earned. */
export function useCertificate(days: MilestoneDays): Certificate | null {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const alias = useProfile()?.alias ?? '';
  const dates = listEarnedTimes(useAwards(useNow()), days).map((earnedAt) =>
    formatDate(earnedAt, 'longDate'),
  );
  const [firstDate] = dates;
  if (firstDate === undefined) return null;

  const ayah = getSource(CERTIFICATE_AYAH_IDS[days]);
  const repetition = t(`milestones.certificate.${dates.length === 2 ? 'earnedAgain' : 'earnedOften'}`, {
    date: dates.at(-1) ?? firstDate,
    awardCount: dates.length,
  });
  return {
    days,
    title: t(`milestones.titles.day${days}`),
    keptBy: t('milestones.certificate.keptBy'),
    alias,
    ayah,
    citation: `${ayah.shortRef} · ${ayah.translationCredit}`,
    dateLines: dates.length === 1 ? [firstDate] : [firstDate, repetition],
  };
}
