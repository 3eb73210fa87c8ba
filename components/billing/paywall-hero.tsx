import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ScreenHeader } from '@/components/ui/screen-header';
import { sizes } from '@/constants/theme';
import type { Checkout } from '@/hooks/use-checkout';

import { CrisisShortcuts } from './crisis-shortcuts';

interface PaywallHeroProps {
  checkout: Checkout;
  canRestore: boolean;
  isOpenedByChat: boolean;
}

export function PaywallHero({ checkout, canRestore, isOpenedByChat }: PaywallHeroProps): ReactElement {
  const { t } = useTranslation();
  const restoreButton = (
    <Button
      variant="text"
      label={t('billing.restore')}
      aria-label={t('billing.restorePurchases')}
      isLoading={checkout.runningAction === 'restore'}
      disabled={checkout.runningAction !== null}
      onPress={checkout.restoreSubscription}
    />
  );
  return (
    <>
      <ScreenHeader isModal trailing={canRestore && restoreButton} />
      {/* The message that reached the limit may express a crisis that the server did not detect. */}
      {isOpenedByChat && <CrisisShortcuts />}
      <Column align="center">
        {!isOpenedByChat && (
          <View style={styles.crown}>
            <Icon name="crown" size={sizes.touchTarget} color="accent" />
          </View>
        )}
        <AppText role="heading" variant="title" isCentered>
          {t('billing.title')}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {t(isOpenedByChat ? 'billing.chatTagline' : 'billing.tagline')}
        </AppText>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ crown: { marginTop: -sizes.touchTarget / 2, pointerEvents: 'none' } });
