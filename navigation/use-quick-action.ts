import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/use-services';

import { navigationRef } from './navigation-ref';

function openSos(): void {
  navigationRef.removeListener('ready', openSos);
  if (navigationRef.isReady()) navigationRef.navigate('Sos', undefined, { pop: true });
  else navigationRef.addListener('ready', openSos);
}

/** Registers the launcher's quick action, which opens SOS. Mounted once, inside the navigator. */
export function useQuickAction(): void {
  const { t } = useTranslation();
  const { quickActions } = useServices();

  useEffect(() => {
    // A launcher may refuse shortcuts, which must not interrupt start-up.
    quickActions.register(t('programme.quickAction')).catch(() => undefined);
    return quickActions.subscribe(openSos);
  }, [quickActions, t]);
}
