import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Row } from '@/components/ui/layout';
import { TabHeader } from '@/components/ui/tab-header';
import { space } from '@/constants/theme';
import { useProfile } from '@/hooks/use-profile';
import { useCurrentStreak } from '@/hooks/use-streaks';

import { NextMilestoneChip } from './next-milestone-chip';
import { StreakRing } from './streak-ring';

export function HomeHero({ onRelapsePress }: { onRelapsePress: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alias = useProfile()?.alias ?? '';
  const streak = useCurrentStreak();
  const startAt = streak && new Date(streak.startAt);

  return (
    <>
      <TabHeader
        overline={t('home.greeting')}
        title={alias}
        trailing={
          <IconButton
            icon="cog-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
      />
      {startAt && <StreakRing startAt={startAt} />}
      <Row
        justify="center"
        wrap
        style={{ columnGap: space.sm, marginHorizontal: -space.md, marginBottom: -space.xs }}
      >
        {startAt && (
          <NextMilestoneChip
            startAt={startAt}
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Journey', params: { section: 'milestones' } })
            }
          />
        )}
        <Chip icon="restore" label={t('home.relapse')} onPress={onRelapsePress} />
      </Row>
    </>
  );
}
