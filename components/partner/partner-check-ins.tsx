import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerCheckIn } from '@/api/endpoints.generated';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';

import { CheckInStrip, STRIP_COLUMN_COUNT } from './check-in-strip';

/** `checkIns` is newest first. */
export function PartnerCheckIns({ checkIns }: { checkIns: readonly PartnerCheckIn[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {t('partner.checkIns.title')}
      </AppText>
      <CheckInStrip checkIns={checkIns.slice(0, STRIP_COLUMN_COUNT).reverse()} />
      <CheckInStrip checkIns={checkIns.slice(STRIP_COLUMN_COUNT).reverse()} />
      <AppText variant="caption" color="textSecondary">
        {t(checkIns.length > 0 ? 'partner.checkIns.legend' : 'partner.checkIns.empty')}
      </AppText>
    </Card>
  );
}
