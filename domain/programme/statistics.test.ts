import { computeBinomialTail, computeTrendScore } from './statistics';

it.each([
  [5, 5, 1 / 4, 1 / 1024],
  [8, 10, 1 / 2, 56 / 1024],
  [0, 7, 1 / 3, 1],
  [0, 2000, 1 / 12, 1],
  [5, 5, 1, 1],
])(
  'computes the probability of at least %d successes in %d trials',
  (successCount, trialCount, probability, expected) => {
    expect(computeBinomialTail(successCount, trialCount, probability)).toBeCloseTo(expected, 6);
  },
);

it('scores constant values as no trend', () => {
  expect(computeTrendScore([4, 4, 4, 4, 4])).toBe(0);
});

it('scores a correlation of 0.8 over five values by Fisher’s transformation', () => {
  expect(computeTrendScore([1, 3, 2, 5, 4])).toBeCloseTo(1.5537, 4);
});
