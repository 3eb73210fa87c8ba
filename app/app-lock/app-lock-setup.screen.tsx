import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodePrompt } from '@/components/accounts/recovery-code-prompt';
import { RecoveryCodeSetup } from '@/components/accounts/recovery-code-setup';
import { PinCreation } from '@/components/app-lock/pin-creation';
import { Button } from '@/components/ui/button';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useProfile } from '@/hooks/use-profile';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { enableAppLock } from '@/store/app-lock/configure-lock';
import { setDeviceValue } from '@/store/device-value';
import { isLockOfferPending } from '@/store/privacy/privacy-preferences';
import { checkRecoveryCode } from '@/store/session/recovery-methods';

export function AppLockSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const profile = useProfile();
  const [needsNewCode, setNeedsNewCode] = useState(!profile?.hasRecoveryCode);
  const [pin, setPin] = useState('');

  async function enableLock(recoveryCode: string): Promise<void> {
    await dispatch(enableAppLock(pin, recoveryCode));
    await dispatch(setDeviceValue(isLockOfferPending, false));
    showToast(t('privacy.lock.setup.enabled'));
    closeScreen();
  }

  async function confirmExistingCode(recoveryCode: string): Promise<void> {
    await dispatch(checkRecoveryCode(recoveryCode));
    await enableLock(recoveryCode);
  }

  if (pin === '') return <PinCreation onCreated={async (newPin) => setPin(newPin)} />;
  if (needsNewCode) {
    return <RecoveryCodeSetup message={t('privacy.lock.setup.recoveryMessage')} onConfirmed={enableLock} />;
  }
  return (
    <RecoveryCodePrompt
      title={t('privacy.lock.setup.confirmTitle')}
      subtitle={t('privacy.lock.setup.recoveryMessage')}
      onSubmit={confirmExistingCode}
    >
      <Button
        variant="text"
        isCompact
        label={t('privacy.lock.setup.createNew')}
        onPress={() => setNeedsNewCode(true)}
      />
    </RecoveryCodePrompt>
  );
}
