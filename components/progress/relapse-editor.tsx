import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DeletionSheet } from '@/components/journal/deletion-sheet';
import { RelapseFields } from '@/components/relapse/relapse-fields';
import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DiscardGuard } from '@/components/ui/discard-guard';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { Relapse } from '@/domain/streak-history';
import { useRelapseForm } from '@/hooks/use-relapse-form';

export function RelapseEditor({ relapse }: { relapse: Relapse }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFinished, setIsFinished] = useState(false);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const { control, submit, isSaving, errorMessage } = useRelapseForm(() => setIsFinished(true), relapse);
  const { isDirty } = useFormState({ control });

  // The guard must render as disabled before the screen is removed.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={t('journey.correction.title')} />}
      footer={<Button label={t('common.save')} isLoading={isSaving} onPress={submit} />}
    >
      <AppText color="textSecondary">{t('journey.correction.message')}</AppText>
      <RelapseFields control={control} />
      {errorMessage !== undefined && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={t('journey.correction.remove')}
        variant="secondary"
        icon="undo"
        onPress={() => setIsDeletionOpen(true)}
      />
      <DeletionSheet
        isOpen={isDeletionOpen}
        onClose={() => setIsDeletionOpen(false)}
        title={t('journey.correction.removeTitle')}
        message={t('journey.correction.removeMessage')}
        confirmLabel={t('journey.correction.removeConfirm')}
        successMessage={t('journey.correction.removed')}
        deletion={{ type: 'deleteRelapse', id: relapse.id }}
        onDeleted={() => setIsFinished(true)}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isFinished} />
    </Screen>
  );
}
