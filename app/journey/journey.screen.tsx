import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JournalSection } from '@/components/journal/journal-section';
import { MilestonesSection } from '@/components/milestones/milestones-section';
import { ProgressSection } from '@/components/progress/progress-section';
import { SectionScrollView } from '@/components/progress/section-scroll-view';
import { ListScreen } from '@/components/ui/list-screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SkeletonCards } from '@/components/ui/skeleton';
import { TabHeader } from '@/components/ui/tab-header';
import { useDateFormat } from '@/hooks/use-date-format';
import { useStreaks } from '@/hooks/use-streaks';
import { useIsHistoryLoaded } from '@/hooks/use-synced-records';

const SECTIONS = ['progress', 'journal', 'milestones'] as const;
const SECTION_COMPONENTS = {
  progress: ProgressSection,
  journal: JournalSection,
  milestones: MilestonesSection,
};

type JourneyParams = { section?: (typeof SECTIONS)[number] } | undefined;

export function JourneyScreen({ route }: StaticScreenProps<JourneyParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const [firstStreak] = useStreaks();
  const isHistoryLoaded = useIsHistoryLoaded();
  const section = route.params?.section ?? 'progress';
  const Section = SECTION_COMPONENTS[section];

  return (
    <ListScreen
      header={
        <>
          <TabHeader
            overline={
              firstStreak ? t('journey.since', { date: formatDate(firstStreak.startAt, 'longDate') }) : ''
            }
            title={t('journey.title')}
          />
          <SegmentedControl
            options={SECTIONS.map((value) => ({ value, label: t(`journey.sections.${value}`) }))}
            value={section}
            onChange={(nextSection) => navigation.dispatch(CommonActions.setParams({ section: nextSection }))}
          />
        </>
      }
    >
      {isHistoryLoaded || section === 'milestones' ? (
        <Section />
      ) : (
        <SectionScrollView>
          <SkeletonCards />
        </SectionScrollView>
      )}
    </ListScreen>
  );
}
