import { useLinkingURL } from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { type EmailCredentials, parseEmailLink } from '@/domain/sign-in-codes';
import { useSessionStatus } from '@/hooks/use-session-status';
import { useToast } from '@/hooks/use-toast';

import { navigationRef } from './navigation-ref';

/** Routes the link of a sign-in email. Mounted once, inside the navigator. */
export function useEmailLinkNavigation(): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const sessionStatus = useSessionStatus();
  const url = useLinkingURL();

  const openLink = useEffectEvent((link: EmailCredentials) => {
    if (sessionStatus === 'signedOut') {
      navigationRef.navigate('EmailSignIn', { link }, { merge: true });
    } else if (navigationRef.getCurrentRoute()?.name === 'AttachEmail') {
      // Only here: a stranger's link must not offer to attach their address to this account.
      navigationRef.navigate('AttachEmail', { link });
    } else if (sessionStatus !== 'storageError') {
      showToast(t('accounts.email.alreadySignedIn'));
    }
  });

  useEffect(() => {
    const link = parseEmailLink(url ?? '');
    if (link === null) return undefined;
    if (!navigationRef.isReady()) return navigationRef.addListener('ready', () => openLink(link));
    openLink(link);
    return undefined;
  }, [url]);
}
