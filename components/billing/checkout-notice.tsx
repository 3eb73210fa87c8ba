import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Checkout } from '@/hooks/use-checkout';

export function CheckoutNotice({ checkout }: { checkout: Checkout }): ReactElement | null {
  const { t } = useTranslation();
  const { outcome, runningAction } = checkout;
  const isHidden =
    runningAction !== null || outcome === null || outcome === 'subscribed' || outcome === 'cancelled';
  const isError = outcome === 'paymentFailed' || outcome === 'restoreFailed' || outcome === 'rejected';
  const wording = isHidden ? null : t(`billing.outcomes.${outcome}`, { returnObjects: true });
  // Notice announces only errors.
  useAnnouncement(isError ? null : wording?.title);
  return wording && <Notice {...wording} tone={isError ? 'danger' : 'accent'} />;
}
