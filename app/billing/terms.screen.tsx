import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export function TermsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('billing.terms.title')} />} gap="xl">
      <AppText variant="lead">{t('billing.terms.introduction')}</AppText>
      {t('billing.terms.sections', { returnObjects: true }).map(({ title, body }) => (
        <Column key={title} gap="xs">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textSecondary">{body}</AppText>
        </Column>
      ))}
    </Screen>
  );
}
