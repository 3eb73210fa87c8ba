import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useAppDispatch } from '@/hooks/use-store';
import { exportAccount } from '@/store/privacy/account-data';

export function ExportDataScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isRunning, errorMessage } = useAsyncAction();
  // On a small screen, an error would otherwise push the warning out of view.
  const hasRoomForIntroduction = !useIsCompactScreen() || errorMessage === undefined;
  return (
    <Screen
      header={<ScreenHeader title={t('privacy.export.title')} />}
      contentKey={errorMessage}
      footer={
        <Button
          label={t('privacy.export.action')}
          isLoading={isRunning}
          onPress={() => run(() => dispatch(exportAccount()))}
        />
      }
    >
      {errorMessage === undefined ? <OfflineBanner /> : <Notice tone="danger" message={errorMessage} />}
      {hasRoomForIntroduction && (
        <EmptyState
          icon="tray-arrow-down"
          title={t('privacy.export.heading')}
          message={t('privacy.export.message')}
        />
      )}
      <Notice
        tone="accent"
        icon="lock-open-variant-outline"
        title={t('privacy.export.warningTitle')}
        message={t('privacy.export.warning')}
      />
    </Screen>
  );
}
