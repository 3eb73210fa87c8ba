import type { QuranEntry } from '@/data/sources/catalogue-entry';

import { buildQuranSource } from './build-quran-source';

const buildSource = (entry: Omit<QuranEntry, 'title' | 'topics'>) =>
  buildQuranSource({ title: 'Title', topics: ['hope'], ...entry });

it('restores the punctuation of each ayah in a passage', () => {
  expect(buildSource({ number: '20:25-26', endings: ['', '."'] }).translation).toBe(
    '[Moses] said, "My Lord, expand for me my breast [with assurance]\nAnd ease for me my task."',
  );
});

it('cuts an excerpt from both the Arabic and the translation', () => {
  const source = buildSource({
    number: '2:286',
    excerpt: { tokenRange: [1, 6], translationBounds: ['Allah does', 'capacity'] },
  });

  expect(source.arabic.split(' ')).toHaveLength(6);
  expect(source.translation).toBe('Allah does not charge a soul except [with that within] its capacity.');
});

it('rejects excerpt bounds that the translation lacks', () => {
  expect(() =>
    buildSource({
      number: '2:286',
      excerpt: { tokenRange: [1, 6], translationBounds: ['God does', 'capacity'] },
    }),
  ).toThrow('translationBounds');
});

it.each(['115:1', '1:8', '1:6-9', '39'])('rejects the number %s', (number) => {
  expect(() => buildSource({ number })).toThrow(`"${number}" is not a Quran passage`);
});
