import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/layout';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" justify="center" wrap>
      <Button
        role="link"
        variant="text"
        isCompact
        label={t('billing.termsLink')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Button
        role="link"
        variant="text"
        isCompact
        label={t('billing.privacyLink')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Row>
  );
}
