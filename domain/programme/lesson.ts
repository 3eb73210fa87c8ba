import type { Tool } from '@/domain/exercises';
import type { Madhhab } from '@/domain/source';

export const LESSON_UNITS = ['preparation', 'skills', 'maintenance'] as const;

export type LessonUnit = (typeof LESSON_UNITS)[number];

export type LessonFeature =
  'why' | 'checkIn' | 'plans' | 'patterns' | 'trustedPerson' | 'prayerTimes' | 'tawbahDua' | 'crisisHelp';

export interface Lesson {
  /** Stored in lesson completions, so it never changes. */
  id: string;
  unit: LessonUnit;
  /** Like `summary`, it appears on Home and must not name the habit. */
  title: string;
  summary: string;
  introduction: string;
  sections: readonly { heading: string; paragraphs: readonly string[] }[];
  keyIdea: string;
  sourceIds: Record<Madhhab, string>;
  /** A question shown under either source. It does not interpret the source. */
  reflection: string;
  exercise: { title: string; steps: readonly string[] };
  link: { tool: Tool } | { feature: LessonFeature };
}

export interface LessonPathEntry {
  lesson: Lesson;
  /** From 1. */
  position: number;
  status: 'completed' | 'next' | 'upcoming';
}

export interface LessonPath {
  entries: LessonPathEntry[];
  /** The first incomplete lesson, or undefined once all are complete. */
  nextEntry: LessonPathEntry | undefined;
  completedCount: number;
}

/** Ignores completions of lessons that this version of the app does not have. */
export function buildLessonPath(
  lessons: readonly Lesson[],
  completions: readonly { lessonId: string }[],
): LessonPath {
  const completedIds = new Set(completions.map(({ lessonId }) => lessonId));
  const nextLesson = lessons.find(({ id }) => !completedIds.has(id));
  const entries = lessons.map((lesson, index): LessonPathEntry => {
    const incompleteStatus = lesson === nextLesson ? 'next' : 'upcoming';
    return {
      lesson,
      position: index + 1,
      status: completedIds.has(lesson.id) ? 'completed' : incompleteStatus,
    };
  });
  return {
    entries,
    nextEntry: entries.find(({ status }) => status === 'next'),
    completedCount: entries.filter(({ status }) => status === 'completed').length,
  };
}
