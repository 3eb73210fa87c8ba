import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import type { PremiumFeature } from '@/domain/entitlement';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { createStyles } from '@/hooks/use-theme';

const ROWS = [
  { feature: 'essentials', free: 'included', premium: 'included' },
  { feature: 'unlimitedChat', free: 'dailyLimit', premium: 'unlimited' },
  { feature: 'allTools', free: 'oneTool', premium: 'allTools' },
  { feature: 'partnerMatching', free: 'excluded', premium: 'included' },
  { feature: 'communityPosting', free: 'excluded', premium: 'included' },
  { feature: 'certificateExport', free: 'excluded', premium: 'included' },
] as const;
const TIERS = ['free', 'premium'] as const;

type TierValue = (typeof ROWS)[number][(typeof TIERS)[number]];

export function TierComparison({
  highlightedFeature,
}: {
  highlightedFeature?: PremiumFeature;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isStacked = useIsLargeText();
  const rowStyle = [styles.row, !isStacked && styles.inlineRow];
  const cellsStyle = !isStacked && styles.inlineCells;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={rowStyle}>
        <Row style={cellsStyle}>
          {TIERS.map((tier) => (
            <Column key={tier} flex={1} align="center">
              <AppText variant="smallLabel" color="textSecondary">
                {t(`billing.${tier}`)}
              </AppText>
            </Column>
          ))}
        </Row>
      </View>
      {ROWS.map((row) => {
        const feature = t(`billing.comparison.features.${row.feature}`);
        const free = t(`billing.comparison.values.${row.free}`);
        const premium = t(`billing.comparison.values.${row.premium}`);
        return (
          <View
            key={row.feature}
            accessible
            aria-label={t('billing.comparison.rowLabel', { feature, free, premium })}
            style={[rowStyle, styles.divider]}
          >
            <AppText
              variant={row.feature === highlightedFeature ? 'label' : 'body'}
              style={!isStacked && styles.inlineName}
            >
              {feature}
            </AppText>
            <Row style={cellsStyle}>
              {TIERS.map((tier) => (
                <Column key={tier} flex={1} align="center">
                  <TierCell value={row[tier]} />
                </Column>
              ))}
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

function TierCell({ value }: { value: TierValue }): ReactElement {
  const { t } = useTranslation();
  if (value === 'included') return <Icon name="check-circle" color="success" size={20} />;
  if (value === 'excluded') return <Icon name="minus" color="textSecondary" size={16} />;
  return <AppText variant="smallLabel">{t(`billing.comparison.values.${value}`)}</AppText>;
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, paddingVertical: space.xs },
  row: { paddingVertical: space.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
  inlineName: { flex: 1 },
  inlineCells: { width: 138 },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
