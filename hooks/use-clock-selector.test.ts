import { act, renderHook } from '@testing-library/react-native';

import { emitAppState } from '@/testing/emit-app-state';

import { useClockSelector } from './use-clock-selector';

function renderHour() {
  const useHour = jest.fn(function useHour() {
    return useClockSelector((now) => now.getUTCHours());
  });
  return { ...renderHook(useHour), useHour };
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-08T12:57:30Z') }));
afterEach(() => jest.useRealTimers());

it('does not re-render while the value is unchanged', () => {
  const { useHour } = renderHour();

  act(() => jest.advanceTimersByTime(149_000));

  expect(useHour).toHaveBeenCalledTimes(1);
});

it('updates at the start of the minute in which the value changes', () => {
  const { result } = renderHour();

  act(() => jest.advanceTimersByTime(150_000));

  expect(result.current).toBe(13);
});

it('updates on return to the foreground, before any timer runs', async () => {
  const { result } = renderHour();
  jest.setSystemTime(new Date('2027-01-08T18:00:10Z'));

  await emitAppState('active');

  expect(result.current).toBe(18);
});
