import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns the current time, refreshed at each multiple of `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = 60_000): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const refreshNow = (): void => setNow(new Date());
    const timer = setTimeout(refreshNow, intervalMs - (Date.now() % intervalMs));
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [intervalMs, now]);

  return now;
}
