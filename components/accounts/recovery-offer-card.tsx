import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfferCard } from '@/components/ui/offer-card';
import { useRecoveryOffer } from '@/hooks/use-recovery-offer';

export function RecoveryOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDue, dismissOffer } = useRecoveryOffer();
  if (!isDue) return null;

  return (
    <OfferCard
      icon="key-outline"
      title={t('accounts.safety.offer.title')}
      message={t('accounts.safety.offer.message')}
      acceptAction={{
        label: t('accounts.safety.offer.accept'),
        onPress: () => navigation.navigate('AccountSafety'),
      }}
      dismissAction={{ label: t('common.notNow'), onPress: dismissOffer }}
    />
  );
}
