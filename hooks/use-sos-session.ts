import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { SOS_STEPS } from '@/domain/sos';

import { useTimeZone } from './use-time-zone';
import { useWrite } from './use-write';

interface SosSessionRecorder {
  /** Ignores a count that was already reached, so that another round keeps the session completed. */
  recordProgress: (stepsCompleted: number) => void;
  recordAnswer: (urgeEased: boolean) => void;
}

/**
 * Logs one SosSession. It is stored as abandoned from the start, so that it survives a killed app.
 * A failed write never interrupts SOS.
 */
export function useSosSession(): SosSessionRecorder {
  const { write } = useWrite();
  const tz = useTimeZone();
  const [identity] = useState(() => ({ id: randomUUID(), startedAt: new Date().toISOString(), tz }));
  const recordedStepCount = useRef(-1);

  function saveSession(stepsCompleted: number, urgeEased: boolean | null): void {
    recordedStepCount.current = stepsCompleted;
    const outcome = stepsCompleted === SOS_STEPS.length ? 'completed' : 'abandoned';
    void write({ type: 'putSosSession', session: { ...identity, stepsCompleted, outcome, urgeEased } });
  }

  function recordProgress(stepsCompleted: number): void {
    if (stepsCompleted > recordedStepCount.current) saveSession(stepsCompleted, null);
  }

  const recordStart = useEffectEvent(() => recordProgress(0));
  useEffect(() => recordStart(), []);

  return { recordProgress, recordAnswer: (urgeEased) => saveSession(SOS_STEPS.length, urgeEased) };
}
