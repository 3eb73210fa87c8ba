import { computeBreathState } from './breathing';
import {
  BOX_BREATH,
  computeWaveHeight,
  convertToClause,
  findGroundingStep,
  SURF_DURATION_SECONDS,
} from './exercises';

it('paces box breathing as four phases of four seconds', () => {
  const actions = [0, 4, 8, 12, 16].map((seconds) => computeBreathState(BOX_BREATH, seconds).action);
  expect(actions).toEqual(['inhale', 'hold', 'exhale', 'hold', 'inhale']);
});

it('raises the wave to one peak and lowers it to zero', () => {
  expect([0, 96, SURF_DURATION_SECONDS, 999].map(computeWaveHeight)).toEqual([0, 1, 0, 0]);
});

it.each([
  [0, { sense: 'sight', itemCount: 5, foundCount: 0 }],
  [5, { sense: 'touch', itemCount: 4, foundCount: 0 }],
  [13, { sense: 'smell', itemCount: 2, foundCount: 1 }],
  [15, null],
])('finds the grounding step after %d taps', (tapCount, expectedStep) => {
  expect(findGroundingStep(tapCount)).toEqual(expectedStep);
});

it.each([
  ['  Just once won’t matter. ', 'just once won’t matter'],
  ['i can’t\ncope!!', 'I can’t cope'],
  ['Allah is tired of me', 'Allah is tired of me'],
  ['لن أستطيع', 'لن أستطيع'],
])('restates %j as %j', (thought, expectedClause) => {
  expect(convertToClause(thought)).toBe(expectedClause);
});
