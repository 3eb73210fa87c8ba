import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';

export function NextActionNotice({ action }: { action: string | null }): ReactElement | null {
  const { t } = useTranslation();
  if (action === null) return null;
  return <Notice tone="accent" icon="arrow-right-circle-outline" message={t('sos.nextAction', { action })} />;
}
