import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import type { ExerciseResult, Tool } from '@/domain/exercises';

import { ExercisePage } from './exercise-page';
import { TOOL_APPEARANCE } from './tool-appearance';

export interface PlayerProps {
  onComplete: (result: ExerciseResult) => void;
}

interface ExerciseIntroductionProps {
  tool: Tool;
  onBegin: () => unknown;
  children?: ReactNode;
}

export function ExerciseIntroduction({ tool, onBegin, children }: ExerciseIntroductionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ExercisePage
      icon={TOOL_APPEARANCE[tool].icon}
      title={t(`tools.${tool}.title`)}
      message={t(`tools.${tool}.introduction`)}
      footer={<Button label={t('tools.begin')} onPress={onBegin} />}
    >
      {children}
    </ExercisePage>
  );
}
