import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { useIsLargeText } from '@/hooks/use-is-large-text';

import { AppText, SINGLE_LINE } from './app-text';
import { Card } from './card';
import { Row } from './layout';

interface StatTilesProps {
  stats: readonly { value: number | string; label: string }[];
}

export function StatTiles({ stats }: StatTilesProps): ReactElement {
  const isLargeText = useIsLargeText();
  const isStacked = useIsCompactScreen() && isLargeText;
  return (
    <Row gap="sm" align="stretch" wrap={isStacked}>
      {stats.map(({ value, label }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={isStacked ? styles.stackedTile : styles.tile}
        >
          <AppText variant="title" color="primary" {...SINGLE_LINE}>
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            isCentered
            maxFontSizeMultiplier={isStacked ? 1.5 : 1.3}
          >
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 0, alignItems: 'center', paddingVertical: space.md, paddingHorizontal: space.xs },
  stackedTile: { width: '100%', flexDirection: 'row', alignItems: 'center', paddingVertical: space.xs },
});
