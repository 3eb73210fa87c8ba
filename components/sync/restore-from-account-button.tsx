import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { RequestSheet } from '@/components/ui/request-sheet';
import { useAppDispatch } from '@/hooks/use-store';
import { discardUnreadableData } from '@/store/session/discard-unreadable-data';

export function RestoreFromAccountButton(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button variant="text" label={t('sync.storage.repair')} onPress={() => setIsOpen(true)} />
      <RequestSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sync.storage.repairTitle')}
        message={t('sync.storage.repairMessage')}
        confirmLabel={t('sync.storage.repairConfirm')}
        sendRequest={() => dispatch(discardUnreadableData())}
      />
    </>
  );
}
