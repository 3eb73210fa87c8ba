import { useTranslation } from 'react-i18next';

import { useDateFormat } from './use-date-format';
import { useEntitlement } from './use-entitlement';

/** Words the current subscription: `label` for a list row, `title` and `detail` for a card. */
export function useSubscriptionSummary(): Record<'label' | 'title' | 'detail', string> {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { phase, periodEnd } = useEntitlement();
  const values = { date: periodEnd === null ? '' : formatDate(periodEnd, 'longDate') };
  return {
    label: t(`billing.phases.${phase}.label`, values),
    title: t(`billing.phases.${phase}.title`),
    detail: t(`billing.phases.${phase}.detail`, values),
  };
}
