import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferCard } from '@/components/ui/offer-card';
import { useDeviceValue } from '@/hooks/use-device-value';
import { isLockOfferPending } from '@/store/privacy/privacy-preferences';

export function LockOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPending, setIsPending] = useDeviceValue(isLockOfferPending);
  if (!isPending) return null;

  return (
    <OfferCard
      icon="lock-outline"
      title={t('privacy.lock.offer.title')}
      message={t('privacy.lock.offer.message')}
      acceptAction={{
        label: t('privacy.lock.offer.accept'),
        onPress: () => navigation.navigate('AppLockSetup'),
      }}
      dismissAction={{ label: t('privacy.lock.offer.dismiss'), onPress: () => setIsPending(false) }}
    />
  );
}
