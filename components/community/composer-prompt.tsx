import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { useFeatureAccess } from '@/hooks/use-feature-access';
import { useIsLargeText } from '@/hooks/use-is-large-text';

export function ComposerPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { hasAccess, openPaywall } = useFeatureAccess('communityPosting');

  return (
    <PressableCard
      label={t(hasAccess ? 'community.composer.prompt' : 'community.composer.lockedPrompt')}
      onPress={() => (hasAccess ? navigation.navigate('ComposePost') : openPaywall())}
    >
      <Row gap="md">
        {!isLargeText && <Icon name="pencil-outline" color="textSecondary" />}
        <Column flex={1}>
          <AppText color="textSecondary">{t('community.composer.prompt')}</AppText>
        </Column>
        {!hasAccess && <Icon name="crown" color="accent" />}
      </Row>
    </PressableCard>
  );
}
