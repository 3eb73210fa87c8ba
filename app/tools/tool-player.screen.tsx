import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ExerciseSession } from '@/components/tools/exercise-session';
import { LockedTool } from '@/components/tools/locked-tool';
import type { Tool } from '@/domain/exercises';
import { useToolLauncher } from '@/hooks/use-tool-launcher';

function GatedExercise({ tool }: { tool: Tool }): ReactElement {
  const { isLocked } = useToolLauncher(tool);
  // A subscription that expires mid-exercise does not interrupt it.
  const [wasLockedOnOpen] = useState(isLocked);
  return isLocked && wasLockedOnOpen ? <LockedTool tool={tool} /> : <ExerciseSession tool={tool} />;
}

export function ToolPlayerScreen({ route }: StaticScreenProps<{ tool: Tool }>): ReactElement {
  return <GatedExercise key={route.params.tool} tool={route.params.tool} />;
}
