import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { communityApi } from '@/api/community.api';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice } from '@/components/ui/error-notice';
import { countRemainingRequestDays } from '@/domain/partnership';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useClockSelector } from '@/hooks/use-clock-selector';
import { useUserSex } from '@/hooks/use-user-sex';

import { NotificationsOffNotice } from './notifications-off-notice';
import { SharingSummary } from './sharing-summary';

export function PendingRequest({ expiresAt }: { expiresAt: string }): ReactElement {
  const { t } = useTranslation();
  const sex = useUserSex();
  const remainingDays = useClockSelector((now) => countRemainingRequestDays(new Date(expiresAt), now));
  const [cancelRequest] = communityApi.useEndPartnershipMutation();
  const { run, isRunning, errorMessage } = useAsyncAction();

  return (
    <>
      <EmptyState
        icon="handshake-outline"
        title={t(`partner.pending.title.${sex}`)}
        message={t('partner.pending.message', { count: remainingDays })}
      />
      <NotificationsOffNotice />
      <SharingSummary />
      <ErrorNotice message={errorMessage} />
      <Button
        label={t('partner.pending.cancel')}
        variant="secondary"
        isLoading={isRunning}
        onPress={() => run(() => cancelRequest().unwrap())}
      />
    </>
  );
}
