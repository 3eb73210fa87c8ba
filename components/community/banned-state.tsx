import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';

export function BannedState(): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="pause-circle-outline"
      title={t('community.banned.title')}
      message={t('community.banned.message')}
    />
  );
}
