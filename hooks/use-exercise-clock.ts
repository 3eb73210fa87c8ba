import { useIsFocused } from '@react-navigation/native';
import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';

import { type Stopwatch, useStopwatch } from './use-stopwatch';

export interface ExerciseClock {
  stopwatch: Stopwatch;
  isPaused: boolean;
  togglePause: () => void;
  getDurationSec: () => number;
}

/** A stopwatch that the user can pause. It also stops while another screen covers the player. */
export function useExerciseClock(): ExerciseClock {
  const isFocused = useIsFocused();
  const [isPaused, setIsPaused] = useState(false);
  const stopwatch = useStopwatch(isPaused || !isFocused);
  return {
    stopwatch,
    isPaused,
    togglePause: () => setIsPaused(!isPaused),
    getDurationSec: () => Math.floor(stopwatch.getElapsedMs() / millisecondsInSecond),
  };
}
