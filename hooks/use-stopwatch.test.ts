import { renderHook } from '@testing-library/react-native';

import { useStopwatch } from './use-stopwatch';

it('does not count paused time', () => {
  const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(0);
  const { result, rerender } = renderHook(useStopwatch, { initialProps: false });

  nowSpy.mockReturnValue(8_000);
  rerender(true);
  nowSpy.mockReturnValue(68_000);
  rerender(false);
  nowSpy.mockReturnValue(69_000);

  expect(result.current.getElapsedMs()).toBe(9_000);
});
