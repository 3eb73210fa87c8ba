import { type ReactElement, useRef, useState } from 'react';

import { RecoveryOfferCard } from '@/components/accounts/recovery-offer-card';
import { LockOfferCard } from '@/components/app-lock/lock-offer-card';
import { CheckInRow } from '@/components/check-in/check-in-row';
import { HomeHero } from '@/components/home/home-hero';
import { PinnedSosBar } from '@/components/home/pinned-sos-bar';
import { SosButton } from '@/components/home/sos-button';
import { NextLessonCard } from '@/components/lessons/next-lesson-card';
import { DailySourceCard } from '@/components/library/daily-source-card';
import { CelebrationCard } from '@/components/milestones/celebration-card';
import { WeeklyReviewCard } from '@/components/patterns/weekly-review-card';
import { NextPrayerRow } from '@/components/prayer/next-prayer-row';
import { TimeZonePrompt } from '@/components/prayer/time-zone-prompt';
import { RelapseSheet } from '@/components/relapse/relapse-sheet';
import { SyncNotice } from '@/components/sync/sync-notice';
import { ToolShortcuts } from '@/components/tools/tool-shortcuts';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';

export function HomeScreen(): ReactElement {
  const [isRelapseSheetOpen, setIsRelapseSheetOpen] = useState(false);
  const [isHeroOffscreen, setIsHeroOffscreen] = useState(false);
  const heroHeight = useRef(Infinity);
  return (
    <>
      <Screen
        gap="md"
        hero={
          <Column
            gap="md"
            onLayout={({ nativeEvent }) => {
              heroHeight.current = nativeEvent.layout.height;
            }}
          >
            <HomeHero onRelapsePress={() => setIsRelapseSheetOpen(true)} />
          </Column>
        }
        onScroll={({ nativeEvent }) => setIsHeroOffscreen(nativeEvent.contentOffset.y > heroHeight.current)}
      >
        <SosButton />
        <OfflineBanner />
        <SyncNotice />
        <LockOfferCard />
        <RecoveryOfferCard />
        <CelebrationCard />
        <ListGroup>
          <CheckInRow />
          <NextPrayerRow />
        </ListGroup>
        <TimeZonePrompt />
        <ToolShortcuts />
        <NextLessonCard />
        <WeeklyReviewCard />
        <DailySourceCard />
        <RelapseSheet isOpen={isRelapseSheetOpen} onClose={() => setIsRelapseSheetOpen(false)} />
      </Screen>
      {isHeroOffscreen && <PinnedSosBar />}
    </>
  );
}
