import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';

export function EstimateLabel(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText variant="micro" color="accent">
      {t('prayer.estimate')}
    </AppText>
  );
}
