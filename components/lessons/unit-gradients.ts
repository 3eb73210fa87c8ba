import type { LessonUnit } from '@/domain/programme/lesson';

export const UNIT_GRADIENTS = {
  preparation: 'blue',
  skills: 'hero',
  maintenance: 'indigo',
} as const satisfies Record<LessonUnit, string>;
