import { millisecondsInMinute } from 'date-fns/constants';

import { subscribeToAppState } from './app-state';

const listeners = new Set<() => void>();
let stopClock: (() => void) | undefined;

function startClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;

  function scheduleTick(): void {
    timer = setTimeout(handleTick, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }

  function handleTick(): void {
    clearTimeout(timer);
    scheduleTick();
    listeners.forEach((listener) => listener());
  }

  scheduleTick();
  // Timers are suspended in the background.
  const unsubscribeFromAppState = subscribeToAppState(handleTick);
  return () => {
    clearTimeout(timer);
    unsubscribeFromAppState();
  };
}

/** Calls `listener` at each whole minute and on return to the foreground. Returns the unsubscribe function. */
export function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) stopClock = startClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopClock?.();
  };
}
