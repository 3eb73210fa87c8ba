import { useMemo } from 'react';

import { LESSONS } from '@/data/lessons';
import { buildLessonPath, type LessonPath } from '@/domain/programme/lesson';

import { useLessonCompletions } from './use-synced-records';

export function useLessonPath(): LessonPath {
  const completions = useLessonCompletions();
  return useMemo(() => buildLessonPath(LESSONS, completions), [completions]);
}
