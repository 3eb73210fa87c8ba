import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GradientSurface } from '@/components/ui/gradient-surface';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { radii, sizes, space } from '@/constants/theme';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';

export function PartnerHero({ children }: { children: ReactNode }): ReactElement {
  const isCompact = useIsCompactScreen();
  return (
    <GradientSurface hasPattern style={styles.card}>
      <Row gap="md">
        <Column flex={1}>{children}</Column>
        {!isCompact && <IconTile icon="handshake-outline" size={sizes.button} />}
      </Row>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({ card: { padding: space.gutter, borderRadius: radii.feature } });
