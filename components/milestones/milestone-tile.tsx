import { useNavigation } from '@react-navigation/native';
import { differenceInYears } from 'date-fns/differenceInYears';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card, PressableCard } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { ProgressBar } from '@/components/ui/progress-bar';
import { space } from '@/constants/theme';
import type { MilestoneStatus } from '@/domain/milestone-status';
import { useDateFormat } from '@/hooks/use-date-format';

import { Medal } from './medal';

const MAX_LISTED_DATE_COUNT = 2;

interface MilestoneTileProps extends MilestoneStatus {
  now: Date;
  /** Fills a row instead of a third of one. */
  isWide: boolean;
}

export function MilestoneTile({
  days,
  earnedTimes,
  remainingDays,
  now,
  isWide,
}: MilestoneTileProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const name = t('common.days', { count: days });
  const isLocked = earnedTimes.length === 0;
  const style = isWide ? styles.wideTile : styles.tile;

  function listCaptions(): string[] {
    if (isLocked) return [t('milestones.remaining', { remainingDays })];
    const dates = earnedTimes.map((earnedAt) =>
      formatDate(earnedAt, differenceInYears(now, earnedAt) > 0 ? 'mediumDate' : 'shortDate'),
    );
    if (dates.length <= MAX_LISTED_DATE_COUNT) return dates;
    return [...dates.slice(-1), t('milestones.earnedCount', { awardCount: dates.length })];
  }

  const captions = listCaptions();
  const label = t(`milestones.${isLocked ? 'lockedLabel' : 'earnedLabel'}`, {
    name,
    details: captions.join(', '),
  });
  const content = (
    <>
      <Medal days={days} size={70} isLocked={isLocked} />
      <Column gap="sm" flex={isWide ? 1 : undefined}>
        <Column>
          <AppText variant="heading" isCentered={!isWide}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered={!isWide}>
            {captions.join('\n')}
          </AppText>
        </Column>
        {isWide && isLocked && <ProgressBar label={name} fraction={1 - remainingDays / days} />}
      </Column>
    </>
  );

  return isLocked ? (
    <Card accessible role="group" aria-label={label} style={style}>
      {content}
    </Card>
  ) : (
    <PressableCard label={label} onPress={() => navigation.navigate('Certificate', { days })} style={style}>
      {content}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    width: '30%',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingVertical: space.md,
  },
  wideTile: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
