import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PinVerification } from '@/components/app-lock/pin-verification';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { disableAppLock } from '@/store/app-lock/configure-lock';

export function AppLockRemovalScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const showToast = useToast();

  async function removeLock(): Promise<void> {
    try {
      await dispatch(disableAppLock());
      showToast(t('privacy.lock.removal.done'));
      closeScreen();
    } catch {
      showToast(t('common.saveError'));
    }
  }

  return (
    <PinVerification
      header={<ScreenHeader />}
      hint={t('privacy.lock.removal.reason')}
      onVerified={removeLock}
    />
  );
}
