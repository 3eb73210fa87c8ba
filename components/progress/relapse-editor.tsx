import { type ReactElement, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { EditLayout } from '@/components/accounts/edit-layout';
import { RelapseFields } from '@/components/relapse/relapse-fields';
import { Button } from '@/components/ui/button';
import { DeletionSheet } from '@/components/ui/deletion-sheet';
import type { Relapse } from '@/domain/streak-history';
import { useRelapseForm } from '@/hooks/use-relapse-form';

export function RelapseEditor({ relapse }: { relapse: Relapse }): ReactElement {
  const { t } = useTranslation();
  const [isSaved, setIsSaved] = useState(false);
  const [isDeletionOpen, setIsDeletionOpen] = useState(false);
  const { control, submit, isSaving, errorMessage } = useRelapseForm(() => setIsSaved(true), relapse);
  const { isDirty } = useFormState({ control });

  return (
    <EditLayout
      title={t('journey.correction.title')}
      description={t('journey.correction.message')}
      isDirty={isDirty}
      isSaving={isSaving}
      isSaved={isSaved}
      errorMessage={errorMessage}
      onSave={submit}
    >
      <RelapseFields control={control} />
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
        onDeleted={() => setIsSaved(true)}
      />
    </EditLayout>
  );
}
