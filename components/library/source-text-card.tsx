import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import type { Source } from '@/domain/source';
import { createStyles } from '@/hooks/use-theme';

import { SourceArabic } from './source-arabic';

export function SourceTextCard({ source }: { source: Source }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <SourceArabic source={source} fontSize={26} />
      {source.transliteration !== null && (
        <Column gap="xs" style={styles.section}>
          <AppText variant="smallLabel" color="textSecondary">
            {t('library.source.transliteration')}
          </AppText>
          <AppText variant="lead" color="primary">
            {source.transliteration}
          </AppText>
        </Column>
      )}
      <Column gap="xs" style={styles.section}>
        <AppText variant="smallLabel" color="textSecondary">
          {t('library.source.translation')}
        </AppText>
        <AppText variant="lead">{source.translation}</AppText>
        <AppText variant="caption" color="textSecondary">
          {source.translationCredit}
        </AppText>
      </Column>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.border },
}));
