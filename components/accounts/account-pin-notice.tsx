import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ui/error-notice';
import { Notice } from '@/components/ui/notice';
import { useProfile } from '@/hooks/use-profile';
import { useAppSelector } from '@/hooks/use-store';
import { useWrite } from '@/hooks/use-write';
import { selectHasAppLock } from '@/store/app-lock/app-lock.slice';

/** Appears when email sign-in needs a PIN that this device does not use, and that the user may have forgotten. */
export function AccountPinNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { hasEmail, hasPin } = useProfile() ?? {};
  const hasAppLock = useAppSelector(selectHasAppLock);
  const { write, errorMessage } = useWrite();
  if (!hasEmail || !hasPin || hasAppLock) return null;

  return (
    <>
      <Notice
        icon="dialpad"
        title={t('accounts.safety.pin.title')}
        message={t('accounts.safety.pin.message')}
        action={{ label: t('accounts.safety.pin.remove'), onPress: () => write({ type: 'deletePin' }) }}
      />
      <ErrorNotice message={errorMessage} />
    </>
  );
}
