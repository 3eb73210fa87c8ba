import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CitationChip } from '@/components/library/citation-chip';
import { CreditList } from '@/components/library/credit-list';
import { StatementCard } from '@/components/library/statement-card';
import { AppText } from '@/components/ui/app-text';
import { BrandMark } from '@/components/ui/brand-mark';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { APP_NAME_AYAH_ID } from '@/data/featured-sources';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const hero = (
    <>
      <ScreenHeader title={t('library.about.title')} />
      <Column gap="xs" align="center">
        <BrandMark size={72} />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText color="textSecondary" isCentered>
          {t('library.about.meaning')}
        </AppText>
        <CitationChip sourceId={APP_NAME_AYAH_ID} />
      </Column>
    </>
  );
  return (
    <Screen hero={hero}>
      <StatementCard
        title={t('library.about.checkedTitle')}
        statements={Object.values(t('library.about.checked', { returnObjects: true }))}
        icon="check-circle-outline"
        tone="success"
      />
      <StatementCard
        title={t('library.about.uncheckedTitle')}
        statements={Object.values(t('library.about.unchecked', { returnObjects: true }))}
        icon="alert-circle-outline"
        tone="accent"
      />
      <CreditList />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('library.about.version', { version: Constants.expoConfig?.version ?? '' })}
      </AppText>
    </Screen>
  );
}
