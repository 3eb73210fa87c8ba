import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { radii } from '@/constants/theme';
import type { TriggersPattern } from '@/domain/programme/patterns';
import { createStyles } from '@/hooks/use-theme';
import { useTriggerLabel } from '@/hooks/use-trigger-label';

const MAX_ROW_COUNT = 5;

export function TriggersChart({ pattern }: { pattern: TriggersPattern }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getTriggerLabel = useTriggerLabel();
  const rows = pattern.triggerCounts.slice(0, MAX_ROW_COUNT);
  const values = rows.map(({ trigger, count }) => `${getTriggerLabel(trigger)}, ${count}`).join('; ');

  return (
    <Column accessible role="img" aria-label={t('programme.patterns.triggers.chart', { values })} gap="sm">
      {rows.map(({ trigger, count }) => (
        <Column key={trigger} gap="xs">
          <Row gap="sm">
            <AppText variant="caption" style={styles.label}>
              {getTriggerLabel(trigger)}
            </AppText>
            <AppText variant="smallLabel">{count}</AppText>
          </Row>
          <View
            style={[
              styles.bar,
              pattern.isSignificant && count === pattern.count && styles.highlightedBar,
              { width: `${(100 * count) / pattern.count}%` },
            ]}
          />
        </Column>
      ))}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  label: { flex: 1 },
  bar: { height: 8, borderRadius: radii.pill, backgroundColor: colors.chartBar },
  highlightedBar: { backgroundColor: colors.primary },
}));
