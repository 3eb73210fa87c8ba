import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RecoveryCodePrompt } from '@/components/accounts/recovery-code-prompt';
import { AppText } from '@/components/ui/app-text';
import { Notice } from '@/components/ui/notice';
import { useIsAppActive } from '@/hooks/use-is-app-active';
import { useAppDispatch } from '@/hooks/use-store';
import { appUnlocked } from '@/store/app-lock/app-lock.slice';
import { changePin } from '@/store/app-lock/configure-lock';
import { type RecoveryCodeStatus, verifyRecoveryCode } from '@/store/app-lock/verify-user';

import { PinCreation } from './pin-creation';

export function PinReset({ onBack }: { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  const [codeStatus, setCodeStatus] = useState<RecoveryCodeStatus | 'unchecked'>('unchecked');

  // Whoever picks the phone up next must not get to choose the PIN.
  if (!isAppActive && codeStatus === 'accepted') setCodeStatus('unchecked');

  async function submitCode(recoveryCode: string): Promise<void> {
    setCodeStatus(await dispatch(verifyRecoveryCode(recoveryCode)));
  }

  async function unlockWithNewPin(pin: string): Promise<void> {
    await dispatch(changePin(pin));
    dispatch(appUnlocked());
  }

  if (codeStatus === 'accepted') return <PinCreation onCreated={unlockWithNewPin} onBack={onBack} />;
  return (
    <RecoveryCodePrompt
      title={t('privacy.lock.reset.title')}
      subtitle={t('privacy.lock.reset.subtitle')}
      onSubmit={submitCode}
      onBack={onBack}
    >
      {codeStatus !== 'unchecked' && <Notice tone="danger" message={t(`privacy.lock.reset.${codeStatus}`)} />}
      <AppText variant="caption" color="textSecondary">
        {t('privacy.lock.reset.help')}
      </AppText>
    </RecoveryCodePrompt>
  );
}
