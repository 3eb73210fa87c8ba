import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard } from 'react-native';

import { StandaloneBreathing } from '@/components/privacy/standalone-breathing';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';
import { useBiometricUnlock } from '@/hooks/use-biometrics';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useAppDispatch } from '@/hooks/use-store';
import { appUnlocked } from '@/store/app-lock/app-lock.slice';

import { BIOMETRIC_ICONS } from './biometric-icons';
import { PinReset } from './pin-reset';
import { PinVerification } from './pin-verification';

export function LockScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { kind, hasEnrollmentChanged, showPrompt } = useBiometricUnlock();
  const [page, setPage] = useState<'pin' | 'reset' | 'breathing'>('pin');
  const showPinPage = (): void => setPage('pin');

  // A field beneath the lock would keep its keyboard, whose suggestions quote the typed text.
  useEffect(() => Keyboard.dismiss(), []);
  useHardwareBack(true, page === 'pin' ? BackHandler.exitApp : showPinPage);

  if (page === 'breathing') return <StandaloneBreathing onClose={showPinPage} />;
  if (page === 'reset') return <PinReset onBack={showPinPage} />;
  return (
    <PinVerification
      hint={hasEnrollmentChanged ? t('privacy.lock.biometrics.changed') : undefined}
      extraKey={
        kind
          ? { icon: BIOMETRIC_ICONS[kind], label: t(`privacy.lock.biometrics.${kind}`), onPress: showPrompt }
          : undefined
      }
      footer={
        <Row justify="space-around" wrap>
          <Button variant="text" label={t('privacy.lock.pin.forgot')} onPress={() => setPage('reset')} />
          <Button variant="text" label={t('privacy.lock.breath')} onPress={() => setPage('breathing')} />
        </Row>
      }
      onVerified={() => dispatch(appUnlocked())}
    />
  );
}
