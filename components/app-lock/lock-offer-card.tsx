import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { useDeviceValue } from '@/hooks/use-device-value';
import { isLockOfferPending } from '@/store/privacy/privacy-preferences';

/** A card and not a sheet, so that it never stands between a new user and SOS. */
export function LockOfferCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isPending, setIsPending] = useDeviceValue(isLockOfferPending);
  if (!isPending) return null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="lock-outline" />
        <Column flex={1}>
          <AppText variant="heading">{t('privacy.lock.offer.title')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {t('privacy.lock.offer.message')}
          </AppText>
        </Column>
      </Row>
      <Row gap="md" justify="flex-end" wrap>
        <Button
          isCompact
          variant="text"
          label={t('privacy.lock.offer.dismiss')}
          onPress={() => setIsPending(false)}
        />
        <Button
          isCompact
          label={t('privacy.lock.offer.accept')}
          onPress={() => navigation.navigate('AppLockSetup')}
        />
      </Row>
    </Card>
  );
}
