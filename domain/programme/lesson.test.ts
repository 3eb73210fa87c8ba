import { LESSONS } from '@/data/lessons';

import { buildLessonPath } from './lesson';

const buildPath = (lessonIds: string[]) =>
  buildLessonPath(
    LESSONS,
    lessonIds.map((lessonId) => ({ lessonId })),
  );

it('suggests the first incomplete lesson when lessons are read out of order', () => {
  expect(buildPath(['how-urges-work', 'tawbah']).nextEntry?.position).toBe(2);
});

it('suggests nothing once every lesson is complete', () => {
  expect(buildPath(LESSONS.map(({ id }) => id)).nextEntry).toBeUndefined();
});

it('does not count the completion of an unknown lesson', () => {
  expect(buildPath(['sleep', 'from-a-later-version']).completedCount).toBe(1);
});
