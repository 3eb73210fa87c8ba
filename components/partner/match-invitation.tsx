import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnershipResponse } from '@/api/endpoints.generated';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCommunitySettings } from '@/hooks/use-community-settings';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useFeatureAccess } from '@/hooks/use-feature-access';
import { useMatchRequest } from '@/hooks/use-match-request';
import { useUserSex } from '@/hooks/use-user-sex';
import { hasHadPartner } from '@/store/community/has-had-partner';

import { PartnerHero } from './partner-hero';
import { SharingSummary } from './sharing-summary';

export function MatchInvitation({ partnership }: { partnership: PartnershipResponse }): ReactElement {
  const { t } = useTranslation();
  const sex = useUserSex();
  const { hasAccess, openPaywall } = useFeatureAccess('partnerMatching');
  const { isSaving } = useCommunitySettings();
  const requestMatch = useMatchRequest();
  const { run, isRunning, errorMessage } = useAsyncAction();
  const { hasRequestExpired, status } = partnership;
  const [hadPartner] = useDeviceValue(hasHadPartner);

  return (
    <>
      {(hasRequestExpired || status === 'ended' || hadPartner) && (
        <Notice message={t(hasRequestExpired ? 'partner.invitation.expired' : 'partner.invitation.ended')} />
      )}
      <PartnerHero>
        <AppText role="heading" variant="subtitle">
          {t(`partner.invitation.title.${sex}`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('partner.invitation.message')}
        </AppText>
      </PartnerHero>
      <SharingSummary />
      <ErrorNotice message={errorMessage} />
      {hasAccess ? (
        <Button
          label={t('partner.invitation.request')}
          disabled={isSaving}
          isLoading={isRunning}
          onPress={() => run(requestMatch)}
        />
      ) : (
        <Button label={t('partner.invitation.lockedRequest')} icon="crown" onPress={openPaywall} />
      )}
    </>
  );
}
