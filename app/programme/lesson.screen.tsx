import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LessonReader } from '@/components/lessons/lesson-reader';
import { useLessonPath } from '@/hooks/use-lesson-path';

import { LessonsScreen } from './lessons.screen';

export function LessonScreen({ route }: StaticScreenProps<{ lessonId: string }>): ReactElement {
  const entry = useLessonPath().entries.find(({ lesson }) => lesson.id === route.params.lessonId);
  return entry ? <LessonReader key={entry.lesson.id} entry={entry} /> : <LessonsScreen />;
}
