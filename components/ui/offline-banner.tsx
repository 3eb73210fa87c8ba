import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '@/hooks/use-is-offline';

import { Notice } from './notice';

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  if (!useIsOffline()) return null;
  return <Notice tone="accent" icon="cloud-off-outline" message={t('common.offline')} />;
}
