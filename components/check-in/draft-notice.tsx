import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Notice } from '@/components/ui/notice';
import type { DraftOrigin } from '@/domain/journal/check-in-draft';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useAppDispatch } from '@/hooks/use-store';
import { setDeviceValue } from '@/store/device-value';
import { checkInDraft } from '@/store/journal/check-in-draft';

export function DraftNotice({ origin }: { origin: DraftOrigin }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  function discardDraft(): void {
    setIsConfirming(false);
    void dispatch(setDeviceValue(checkInDraft, null));
    closeScreen();
  }

  return (
    <>
      <Notice
        icon="pencil-outline"
        message={t(`journal.draft.${origin}`)}
        action={{ label: t('journal.draft.discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('journal.draft.discardTitle')}
        message={t('journal.draft.discardMessage')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        isDestructive
        onConfirm={discardDraft}
      />
    </>
  );
}
