import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ui/error-notice';
import { Screen } from '@/components/ui/screen';
import { StepButtons } from '@/components/ui/step-buttons';
import { StepHeader } from '@/components/ui/step-header';
import type { LessonPathEntry } from '@/domain/programme/lesson';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useWrite } from '@/hooks/use-write';
import { playHaptic } from '@/services/haptics';

import { LessonArticle } from './lesson-article';
import { LessonExercise } from './lesson-exercise';
import { LessonReflection } from './lesson-reflection';
import { LessonSummary } from './lesson-summary';

const STEPS = ['article', 'reflection', 'exercise'] as const;

export function LessonReader({ entry }: { entry: LessonPathEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { write, isWriting, errorMessage } = useWrite();
  const [stepIndex, setStepIndex] = useState(0);
  const { lesson, status } = entry;
  const step = STEPS[stepIndex];
  const showNextStep = (): void => setStepIndex(stepIndex + 1);
  const showPreviousStep = (): void => setStepIndex(stepIndex - 1);

  async function completeLesson(): Promise<void> {
    const completion = { lessonId: lesson.id, completedAt: new Date().toISOString() };
    if (status !== 'completed' && !(await write({ type: 'putLessonCompletion', completion }))) return;
    playHaptic('success');
    showNextStep();
  }

  const titles = {
    article: lesson.title,
    reflection: t('programme.lessons.reflect'),
    exercise: lesson.exercise.title,
  };
  useAnnouncement(step && titles[step]);
  useHardwareBack(isFocused && step !== undefined && stepIndex > 0, showPreviousStep);

  if (step === undefined) return <LessonSummary entry={entry} />;
  return (
    <Screen
      background={step === 'reflection' ? 'starryNight' : 'plain'}
      contentKey={step}
      header={
        <StepHeader stepIndex={stepIndex} stepCount={STEPS.length} onClose={() => navigation.goBack()} />
      }
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <StepButtons
            secondary={stepIndex > 0 ? { label: t('common.back'), onPress: showPreviousStep } : undefined}
            primary={
              step === 'exercise'
                ? { label: t('programme.lessons.complete'), onPress: completeLesson, isLoading: isWriting }
                : { label: t('common.continue'), onPress: showNextStep }
            }
          />
        </>
      }
    >
      {step === 'article' && <LessonArticle entry={entry} />}
      {step === 'reflection' && <LessonReflection lesson={lesson} />}
      {step === 'exercise' && <LessonExercise lesson={lesson} />}
    </Screen>
  );
}
