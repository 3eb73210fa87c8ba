import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Star } from '@/components/ui/star';
import { Touchable } from '@/components/ui/touchable';
import { radii, space, themes } from '@/constants/theme';
import type { Tool } from '@/domain/exercises';
import { useToolLauncher } from '@/hooks/use-tool-launcher';

import { TOOL_APPEARANCE } from './tool-appearance';

export function ToolCard({ tool }: { tool: Tool }): ReactElement {
  const { t } = useTranslation();
  const { isLocked, launchTool } = useToolLauncher(tool);
  const { icon, gradient, minutes } = TOOL_APPEARANCE[tool];
  const title = t(`tools.${tool}.title`);
  const duration = t('tools.minutes', { minutes });

  return (
    <Touchable
      label={[title, duration, ...(isLocked ? [t('billing.premium')] : [])].join(', ')}
      onPress={launchTool}
      style={styles.target}
    >
      <GradientSurface gradient={gradient} style={styles.card}>
        <View style={styles.ornament}>
          <Star size={120} fill={themes.night.colors.card} />
        </View>
        <IconTile icon={icon} />
        <Column style={styles.text}>
          <AppText variant="heading" maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.5}>
            {t(`tools.${tool}.summary`)}
          </AppText>
        </Column>
        <Row gap="xs">
          <Icon name="clock-outline" size={14} />
          <AppText variant="caption" maxFontSizeMultiplier={1.5} style={styles.target}>
            {duration}
          </AppText>
          <Icon name={isLocked ? 'crown' : 'play-circle'} color={isLocked ? 'accent' : 'text'} size={24} />
        </Row>
      </GradientSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1 },
  card: { flexGrow: 1, gap: space.md, padding: space.lg, borderRadius: radii.feature },
  ornament: { position: 'absolute', top: -space.xxl, end: -space.xxl },
  text: { flexGrow: 1, marginTop: space.xxl },
});
