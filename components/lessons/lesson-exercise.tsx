import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { PageTitle } from '@/components/ui/page-title';
import { ToolRow } from '@/components/tools/tool-row';
import type { Lesson } from '@/domain/programme/lesson';
import { playHaptic } from '@/services/haptics';

import { FeatureRow } from './feature-row';

function ExerciseStep({ text }: { text: string }): ReactElement {
  const [isChecked, setIsChecked] = useState(false);

  function toggleChecked(): void {
    playHaptic('selection');
    setIsChecked(!isChecked);
  }

  return (
    <PressableCard
      role="checkbox"
      label={text}
      aria-checked={isChecked}
      onPress={toggleChecked}
      style={{ flexDirection: 'row' }}
    >
      <Icon name={isChecked ? 'check-circle' : 'circle-outline'} color={isChecked ? 'success' : 'outline'} />
      <AppText color={isChecked ? 'textSecondary' : 'text'} style={{ flex: 1 }}>
        {text}
      </AppText>
    </PressableCard>
  );
}

export function LessonExercise({ lesson: { exercise, link } }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageTitle title={exercise.title} subtitle={t('programme.lessons.practiseHint')} />
      <Column gap="sm">
        {exercise.steps.map((text) => (
          <ExerciseStep key={text} text={text} />
        ))}
      </Column>
      <ListGroup title={t('programme.lessons.linkTitle')}>
        {'tool' in link ? <ToolRow tool={link.tool} /> : <FeatureRow feature={link.feature} />}
      </ListGroup>
    </>
  );
}
