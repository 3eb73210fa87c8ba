import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerProgress, PartnershipResponse } from '@/api/endpoints.generated';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { hasUnansweredSupportRequest } from '@/domain/partnership';
import { useClockSelector } from '@/hooks/use-clock-selector';
import { useFeatureAccess } from '@/hooks/use-feature-access';

import { EncouragementHistory } from './encouragement-history';
import { EncouragementPicker } from './encouragement-picker';
import { NotificationsOffNotice } from './notifications-off-notice';
import { PartnerCheckIns } from './partner-check-ins';
import type { PartnerSheetName } from './partner-sheets';
import { PartnerStreakCard } from './partner-streak-card';
import { SharingSummary } from './sharing-summary';
import { SupportRequestRow } from './support-request-row';

interface ActivePartnershipProps {
  partnership: PartnershipResponse;
  progress: PartnerProgress;
  onOpenSheet: (sheet: PartnerSheetName) => void;
}

export function ActivePartnership({
  partnership,
  progress,
  onOpenSheet,
}: ActivePartnershipProps): ReactElement {
  const { t } = useTranslation();
  const isSupportRequested = useClockSelector((now) =>
    hasUnansweredSupportRequest(partnership.encouragements, now),
  );
  const { hasAccess, openPaywall } = useFeatureAccess('partnerMatching');

  return (
    <>
      {isSupportRequested && (
        <Notice
          tone="accent"
          icon="hand-heart-outline"
          title={t('partner.support.receivedTitle')}
          message={t('partner.support.received')}
        />
      )}
      {partnership.isRematchOffered && (
        <Notice
          icon="clock-outline"
          title={t('partner.inactive.title')}
          message={t('partner.inactive.message')}
          action={{
            label: t('partner.inactive.action'),
            onPress: () => (hasAccess ? onOpenSheet('rematch') : openPaywall()),
          }}
        />
      )}
      {progress.streakStartAt !== null && <PartnerStreakCard startAt={progress.streakStartAt} />}
      <EncouragementHistory encouragements={partnership.encouragements} />
      <EncouragementPicker />
      <PartnerCheckIns checkIns={progress.checkIns} />
      <NotificationsOffNotice />
      <SharingSummary />
      <ListGroup>
        <SupportRequestRow />
        <ListRow
          icon="account-minus-outline"
          title={t('partner.end.action')}
          onPress={() => onOpenSheet('end')}
        />
        <ListRow
          icon="flag-outline"
          tone="accent"
          title={t('partner.report.action')}
          onPress={() => onOpenSheet('report')}
        />
      </ListGroup>
    </>
  );
}
