import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { SkeletonBlock } from '@/components/ui/skeleton';
import { radii, sizes } from '@/constants/theme';
import { computeRenewalDate, type Offer } from '@/domain/offers';
import type { Checkout } from '@/hooks/use-checkout';
import { useClockSelector } from '@/hooks/use-clock-selector';
import { useDateFormat } from '@/hooks/use-date-format';
import { useIsOffline } from '@/hooks/use-is-offline';

interface PurchaseButtonProps {
  offer: Offer | undefined;
  isLoadingOffers: boolean;
  checkout: Checkout;
  onReloadOffers: () => void;
}

export function PurchaseButton({
  offer,
  isLoadingOffers,
  checkout,
  onReloadOffers,
}: PurchaseButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isLoadingOffers) return <SkeletonBlock height={sizes.button} radius={radii.card} />;
  if (!offer) return <Button label={t('common.retry')} onPress={onReloadOffers} />;

  const purchaseOffer = async (): Promise<void> => {
    // The store also refuses an offer whose price or trial eligibility has changed.
    if ((await checkout.purchaseOffer(offer)) === 'paymentFailed') onReloadOffers();
  };
  const isLoading = checkout.runningAction === 'purchase';
  if (checkout.outcome === 'unconfirmed') {
    return <Button label={t('common.retry')} isLoading={isLoading} onPress={purchaseOffer} />;
  }

  return (
    <Column gap="sm">
      <Button
        label={
          offer.trialDays === null
            ? t('billing.subscribe')
            : t('billing.startTrial', { days: offer.trialDays })
        }
        isLoading={isLoading}
        disabled={isOffline || checkout.runningAction !== null || checkout.outcome === 'pending'}
        onPress={purchaseOffer}
      />
      <RenewalDisclosure offer={offer} />
    </Column>
  );
}

function RenewalDisclosure({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const date = useClockSelector((now) => formatDate(computeRenewalDate(offer, now), 'longDate'));
  const price = t(`billing.plans.${offer.plan}.price`, { price: offer.formattedPrice });
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {t(offer.trialDays === null ? 'billing.purchaseDisclosure' : 'billing.trialDisclosure', {
        price,
        date,
      })}
    </AppText>
  );
}
