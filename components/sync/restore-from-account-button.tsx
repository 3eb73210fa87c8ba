import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAppDispatch } from '@/hooks/use-store';
import { discardUnreadableData } from '@/store/session/discard-unreadable-data';

export function RestoreFromAccountButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isRunning, errorMessage } = useAsyncAction();
  const [isOpen, setIsOpen] = useState(false);

  async function restoreData(): Promise<void> {
    if (await run(() => dispatch(discardUnreadableData()))) setIsOpen(false);
  }

  return (
    <>
      <Button variant="text" label={t('sync.storage.repair')} onPress={() => setIsOpen(true)} />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sync.storage.repairTitle')}
        message={t('sync.storage.repairMessage')}
        confirmLabel={t('sync.storage.repairConfirm')}
        isLoading={isRunning}
        error={errorMessage}
        onConfirm={restoreData}
      />
    </>
  );
}
