import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportResult } from '@/components/privacy/import-result';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAccountImport } from '@/hooks/use-account-import';

export function ImportDataScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { importFile, isRunning, summary, errorMessage } = useAccountImport();
  const header = <ScreenHeader title={t('privacy.import.title')} />;

  if (summary) {
    return (
      <Screen
        header={header}
        footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
      >
        <ImportResult summary={summary} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      contentKey={errorMessage}
      footer={
        <Button
          label={t(isRunning ? 'privacy.import.running' : 'privacy.import.action')}
          isLoading={isRunning}
          onPress={importFile}
        />
      }
    >
      {errorMessage === undefined ? <OfflineBanner /> : <Notice tone="danger" message={errorMessage} />}
      <EmptyState
        icon="tray-arrow-up"
        title={t('privacy.import.heading')}
        message={t('privacy.import.message')}
      />
      <Notice message={t('privacy.import.note')} />
    </Screen>
  );
}
