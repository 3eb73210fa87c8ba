import { CALMING_BREATH, computeBreathState } from './breathing';

it.each([
  [0, 'inhale', 4],
  [3.2, 'inhale', 1],
  [4, 'exhale', 6],
  [9.9, 'exhale', 1],
  [10, 'inhale', 4],
  [3605, 'exhale', 5],
])('after %d seconds the cue is %s with %d seconds remaining', (elapsedSeconds, action, remainingSeconds) => {
  expect(computeBreathState(CALMING_BREATH, elapsedSeconds)).toMatchObject({ action, remainingSeconds });
});

it('is fully expanded where the inhale ends', () => {
  expect(computeBreathState(CALMING_BREATH, 4).expansion).toBe(1);
});
