import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { createStyles } from '@/hooks/use-theme';

export const CHART_HEIGHT = 104;

/** Distinguishes a zero from a missing value. */
const MIN_BAR_HEIGHT = 3;

interface BarChartProps {
  /** The text alternative. */
  label: string;
  /** A null value leaves a gap. */
  values: readonly (number | null)[];
  /** Defaults to the largest value. */
  maxValue?: number;
  highlightedIndexes?: readonly number[];
  /** One label per value is centred under each bar; fewer are spread from edge to edge. */
  axisLabels?: readonly string[];
  /** Drawn over the bars. */
  children?: ReactNode;
}

export function BarChart({
  label,
  values,
  maxValue = Math.max(1, ...values.map((value) => value ?? 0)),
  highlightedIndexes = [],
  axisLabels,
  children,
}: BarChartProps): ReactElement {
  const styles = useStyles();
  return (
    <Column accessible role="img" aria-label={label} gap="xs">
      <Row align="flex-end" style={styles.plot}>
        {values.map((value, index) => (
          <Column key={index} flex={1} align="center">
            {value !== null && (
              <View
                style={[
                  styles.bar,
                  highlightedIndexes.includes(index) && styles.highlightedBar,
                  { height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * value) / maxValue) },
                ]}
              />
            )}
          </Column>
        ))}
        {children}
      </Row>
      {axisLabels && (
        <Row justify="space-between">
          {axisLabels.map((axisLabel, index) => (
            <AppText
              key={index}
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
              style={axisLabels.length === values.length && styles.barLabel}
            >
              {axisLabel}
            </AppText>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  plot: { height: CHART_HEIGHT + 1, borderBottomWidth: 1, borderColor: colors.border },
  bar: { width: '62%', maxWidth: 28, borderRadius: 5, backgroundColor: colors.chartBar },
  highlightedBar: { backgroundColor: colors.primary },
  barLabel: { flex: 1, textAlign: 'center' },
}));
