import { ToolPlayerScreen } from '@/app/tools/tool-player.screen';
import { ToolsScreen } from '@/app/tools/tools.screen';
import { modalOptions } from '@/navigation/screen-options';

export const toolsRoutes = {
  Tools: ToolsScreen,
  ToolPlayer: { screen: ToolPlayerScreen, options: modalOptions },
};
