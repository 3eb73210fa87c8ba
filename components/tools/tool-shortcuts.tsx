import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, SINGLE_LINE } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { radii, space } from '@/constants/theme';
import { type Tool, TOOLS } from '@/domain/exercises';
import { useToolLauncher } from '@/hooks/use-tool-launcher';

import { TOOL_APPEARANCE } from './tool-appearance';

function ToolShortcut({ tool }: { tool: Tool }): ReactElement {
  const { t } = useTranslation();
  const { isLocked, launchTool } = useToolLauncher(tool);
  const { icon, gradient } = TOOL_APPEARANCE[tool];
  const title = t(`tools.${tool}.shortTitle`);
  return (
    <PressableCard
      label={isLocked ? `${title}, ${t('billing.premium')}` : title}
      onPress={launchTool}
      style={styles.tile}
    >
      <GradientSurface gradient={gradient} style={styles.iconTile}>
        <Icon name={icon} />
      </GradientSurface>
      <AppText variant="smallLabel" {...SINGLE_LINE}>
        {title}
      </AppText>
      {isLocked && (
        <View style={styles.crown}>
          <Icon name="crown" size={13} color="accent" />
        </View>
      )}
    </PressableCard>
  );
}

export function ToolShortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Column>
      <SectionHeader
        title={t('tools.title')}
        action={{ label: t('common.seeAll'), onPress: () => navigation.navigate('Tools') }}
      />
      <Row gap="sm" align="stretch">
        {TOOLS.map((tool) => (
          <ToolShortcut key={tool} tool={tool} />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: space.xs, paddingHorizontal: 0, paddingVertical: space.md },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  crown: { position: 'absolute', top: 2, end: space.xs },
});
