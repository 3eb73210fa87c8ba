import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';
import type { Tool } from '@/domain/exercises';
import { useToolLauncher } from '@/hooks/use-tool-launcher';

import { TOOL_APPEARANCE } from './tool-appearance';

interface ToolRowProps {
  tool: Tool;
  isHiddenWhenLocked?: boolean;
}

export function ToolRow({ tool, isHiddenWhenLocked = false }: ToolRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { isLocked, launchTool } = useToolLauncher(tool);
  if (isLocked && isHiddenWhenLocked) return null;

  const { icon, minutes } = TOOL_APPEARANCE[tool];
  const availability = isLocked ? t('billing.premium') : t('tools.minutes', { minutes });
  return (
    <ListRow
      icon={icon}
      title={t(`tools.${tool}.title`)}
      subtitle={`${t(`tools.${tool}.summary`)} · ${availability}`}
      onPress={launchTool}
    />
  );
}
