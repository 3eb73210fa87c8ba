import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/use-announcement';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { selectRemainingDelayMs } from '@/store/app-lock/app-lock.slice';
import { verifyPin } from '@/store/app-lock/verify-user';

import { PinEntry, type PinEntryProps } from './pin-entry';

interface PinVerificationProps extends Pick<PinEntryProps, 'hint' | 'header' | 'footer' | 'extraKey'> {
  onVerified: () => unknown;
}

export function PinVerification({ hint, onVerified, ...entryProps }: PinVerificationProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const delaySeconds = Math.ceil(useAppSelector(selectRemainingDelayMs) / millisecondsInSecond);
  const [error, setError] = useState<string>();
  const isDelayed = delaySeconds > 0;
  const delayMessage =
    delaySeconds > secondsInMinute
      ? t('privacy.lock.pin.waitMinutes', { minutes: Math.ceil(delaySeconds / secondsInMinute) })
      : t('privacy.lock.pin.waitSeconds', { count: delaySeconds });

  async function submitPin(pin: string): Promise<void> {
    setError(undefined);
    if (await dispatch(verifyPin(pin))) await onVerified();
    else setError(t('privacy.lock.pin.wrong'));
  }

  useAnnouncement(isDelayed ? t('privacy.lock.pin.delayed') : null);

  return (
    <PinEntry
      {...entryProps}
      title={t('privacy.lock.pin.enter')}
      hint={isDelayed ? delayMessage : hint}
      error={isDelayed ? undefined : error}
      isDisabled={isDelayed}
      onComplete={submitPin}
    />
  );
}
