import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LockOptions } from '@/components/app-lock/lock-options';
import { PinCreation } from '@/components/app-lock/pin-creation';
import { PinVerification } from '@/components/app-lock/pin-verification';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useAppDispatch } from '@/hooks/use-store';
import { useToast } from '@/hooks/use-toast';
import { changePin } from '@/store/app-lock/configure-lock';

export function AppLockOptionsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [page, setPage] = useState<'verification' | 'options' | 'newPin'>('verification');
  const showOptions = (): void => setPage('options');

  async function savePin(pin: string): Promise<void> {
    await dispatch(changePin(pin));
    showToast(t('privacy.lock.options.pinChanged'));
    showOptions();
  }

  useHardwareBack(page === 'newPin', showOptions);

  if (page === 'newPin') return <PinCreation onCreated={savePin} onBack={showOptions} />;
  if (page === 'options') return <LockOptions onChangePin={() => setPage('newPin')} />;
  return (
    <PinVerification
      header={<ScreenHeader />}
      hint={t('privacy.lock.options.reason')}
      onVerified={showOptions}
    />
  );
}
