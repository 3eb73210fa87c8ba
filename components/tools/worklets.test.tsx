import { renderAsync } from '@testing-library/react-native';
import { makeMutable, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { BreathingDisc } from '@/components/sos/breathing-disc';
import { CALMING_BREATH } from '@/domain/breathing';

import { BoxOutline } from './box-outline';
import { DriftingThought } from './drifting-thought';
import { Wave } from './wave';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
  };
});

/**
 * On a phone, a worklet runs in another runtime with a copy of its closure. There, a plain function cannot
 * be called, and a constant that is declared after the worklet is undefined.
 */
function listInvalidCaptures(worklet: object): string[] {
  return Object.entries(Reflect.get(worklet, '__closure')).flatMap(([name, value]) => {
    if (typeof value !== 'function') return value === undefined ? [name] : [];
    return '__closure' in value ? listInvalidCaptures(value) : [name];
  });
}

const stopwatch = { isRunning: false, getElapsedMs: () => 0 };

it.each(
  Object.entries({
    BreathingDisc: <BreathingDisc size={200} pattern={CALMING_BREATH} stopwatch={stopwatch} />,
    BoxOutline: <BoxOutline size={200} clockMs={makeMutable(0)} />,
    DriftingThought: <DriftingThought clause="it will pass" stopwatch={stopwatch} />,
    Wave: <Wave width={200} height={100} clockMs={makeMutable(0)} />,
  }),
)('%s captures only values that exist on the UI runtime', async (_name, element) => {
  jest.clearAllMocks();
  await renderAsync(element);

  const calls = [...jest.mocked(useDerivedValue).mock.calls, ...jest.mocked(useAnimatedStyle).mock.calls];

  expect(calls).not.toEqual([]);
  expect(calls.flatMap(([worklet]) => listInvalidCaptures(worklet))).toEqual([]);
});
