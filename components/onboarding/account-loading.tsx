import { type ReactElement, useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/error-state';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { SkeletonCards } from '@/components/ui/skeleton';
import { SosHeader } from '@/components/ui/sos-header';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch } from '@/hooks/use-store';
import { synchronize } from '@/store/sync/synchronize';

/** Shown between sign-in and the first pull, which tells whether the account still needs onboarding. */
export function AccountLoading(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, errorMessage } = useAsyncAction();
  const loadAccount = useCallback(() => run(() => dispatch(synchronize())), [dispatch, run]);
  useEffect(() => void loadAccount(), [loadAccount]);

  return (
    <Screen header={<SosHeader />}>
      {errorMessage === undefined ? (
        <>
          <PageTitle
            title={t('accounts.onboarding.restoringTitle')}
            subtitle={t('accounts.onboarding.restoringSubtitle')}
          />
          <SkeletonCards />
        </>
      ) : (
        <ErrorState message={errorMessage} onRetry={loadAccount} />
      )}
    </Screen>
  );
}
