import { getSource, listSources } from '@/data/source-catalogue';
import { MADHHABS } from '@/domain/profile-fields';
import type { Lesson } from '@/domain/programme/lesson';

import { LESSONS } from '.';

const QUOTATION_WORD_COUNT = 6;

function getProse({ introduction, sections, keyIdea, reflection, exercise }: Lesson) {
  const sectionTexts = sections.flatMap(({ heading, paragraphs }) => [heading, ...paragraphs]);
  return [introduction, ...sectionTexts, keyIdea, reflection, exercise.title, ...exercise.steps].join(' ');
}

const listWords = (text: string) => text.toLowerCase().match(/[a-z’]+/g) ?? [];

function listWordSequences(text: string) {
  const words = listWords(text);
  return words
    .slice(QUOTATION_WORD_COUNT - 1)
    .map((_, index) => words.slice(index, index + QUOTATION_WORD_COUNT).join(' '));
}

const sourceSequences = new Set(listSources().flatMap(({ translation }) => listWordSequences(translation)));

it('has 21 lessons with distinct ids', () => {
  expect(new Set(LESSONS.map(({ id }) => id)).size).toBe(21);
});

describe.each(LESSONS)('$id', (lesson) => {
  it.each(MADHHABS)('has a %s source for both sexes that is not cautionary', (madhhab) => {
    expect(getSource(lesson.sourceIds[madhhab])).toMatchObject({
      madhhab: expect.stringMatching(`both|${madhhab}`),
      audience: null,
      isCautionary: false,
    });
  });

  it('takes about two minutes at 200 words a minute', () => {
    expect(listWords(getProse(lesson)).length / 200).toBeCloseTo(2, 0);
  });

  it('quotes no stored source in its prose', () => {
    expect(listWordSequences(getProse(lesson)).filter((sequence) => sourceSequences.has(sequence))).toEqual(
      [],
    );
  });

  it('neither names the habit nor uses a shaming or clinical term', () => {
    expect([lesson.title, lesson.summary, getProse(lesson)].join(' ')).not.toMatch(
      /porn|masturbat|addict|failure|dirty|proven|dopamine|haram/i,
    );
  });
});
