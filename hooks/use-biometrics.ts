import { useCallback, useEffect, useRef, useState } from 'react';

import type { BiometricKind, BiometricResult } from '@/services/biometrics.service';
import { selectAppLock } from '@/store/app-lock/app-lock.slice';
import { unlockWithBiometrics } from '@/store/app-lock/verify-user';

import { useIsAppActive } from './use-is-app-active';
import { useServices } from './use-services';
import { useAppDispatch, useAppSelector } from './use-store';

interface BiometricUnlock {
  /** Null unless the user has turned biometrics on and the phone supports them. */
  kind: BiometricKind | null;
  hasEnrollmentChanged: boolean;
  showPrompt: () => void;
}

export function useBiometricKind(): BiometricKind | null {
  const { biometrics } = useServices();
  const [kind, setKind] = useState<BiometricKind | null>(null);
  useEffect(() => void biometrics.getKind().then(setKind), [biometrics]);
  return kind;
}

/** Shows the system's prompt once by itself, as soon as the app is in the foreground. */
export function useBiometricUnlock(): BiometricUnlock {
  const dispatch = useAppDispatch();
  const kind = useBiometricKind();
  const isEnabled = useAppSelector((state) => selectAppLock(state)?.usesBiometrics);
  const isAppActive = useIsAppActive();
  const hasPromptedRef = useRef(false);
  const [result, setResult] = useState<BiometricResult>();
  const showPrompt = useCallback(() => void dispatch(unlockWithBiometrics()).then(setResult), [dispatch]);

  useEffect(() => {
    if (!isEnabled || !isAppActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    showPrompt();
  }, [isAppActive, isEnabled, showPrompt]);

  return { kind: isEnabled ? kind : null, hasEnrollmentChanged: result === 'enrollmentChanged', showPrompt };
}
