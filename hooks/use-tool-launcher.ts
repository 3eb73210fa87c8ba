import { useNavigation } from '@react-navigation/native';

import type { Tool } from '@/domain/exercises';

import { useFeatureAccess } from './use-feature-access';

export function useToolLauncher(tool: Tool): { isLocked: boolean; launchTool: () => void } {
  const navigation = useNavigation();
  const { hasAccess } = useFeatureAccess('allTools');
  return {
    isLocked: tool !== 'box' && !hasAccess,
    // A locked tool opens too: its screen offers the free help first, where a paywall would not.
    launchTool: () => navigation.navigate('ToolPlayer', { tool }),
  };
}
