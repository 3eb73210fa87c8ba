import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedList } from '@/components/community/feed-list';
import { PartnerPanel } from '@/components/partner/partner-panel';
import { ListScreen } from '@/components/ui/list-screen';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TabHeader } from '@/components/ui/tab-header';
import { computeFeedDayRange } from '@/domain/feed';
import { useFeedDay } from '@/hooks/use-feed-day';
import { useProfile } from '@/hooks/use-profile';

const SECTIONS = ['feed', 'partner'] as const;

type Section = (typeof SECTIONS)[number];

export function CommunityScreen({
  route,
}: StaticScreenProps<{ section?: Section } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const streakDays = useFeedDay();
  const isBanned = useProfile()?.isBanned === true;
  const section = route.params?.section ?? 'feed';

  function openSection(nextSection: Section): void {
    navigation.navigate('Tabs', { screen: 'Community', params: { section: nextSection } });
  }

  return (
    <ListScreen
      header={
        <>
          <TabHeader
            overline={
              section === 'feed'
                ? t('community.dayRange', computeFeedDayRange(streakDays))
                : t('partner.overline')
            }
            title={t('community.title')}
          />
          <SegmentedControl
            options={SECTIONS.map((value) => ({ value, label: t(`community.sections.${value}`) }))}
            value={section}
            onChange={openSection}
          />
          <OfflineBanner />
        </>
      }
    >
      {section === 'feed' && !isBanned ? (
        <FeedList streakDays={streakDays} onOpenPartner={() => openSection('partner')} />
      ) : (
        <PartnerPanel isBanned={isBanned} />
      )}
    </ListScreen>
  );
}
