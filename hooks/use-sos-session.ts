import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { SOS_STEPS } from '@/domain/sos';

import { useTimeZone } from './use-time-zone';
import { useWrite } from './use-write';

/**
 * Logs one SosSession and returns a function that records its progress. The session is stored as
 * abandoned from the start, so that it survives a killed app. A failed write never interrupts SOS.
 */
export function useSosSession(): (stepsCompleted: number) => void {
  const { write } = useWrite();
  const tz = useTimeZone();
  const [identity] = useState(() => ({ id: randomUUID(), startedAt: new Date().toISOString(), tz }));
  const recordedStepCount = useRef(-1);

  function recordProgress(stepsCompleted: number): void {
    if (stepsCompleted <= recordedStepCount.current) return;
    recordedStepCount.current = stepsCompleted;
    const outcome = stepsCompleted === SOS_STEPS.length ? 'completed' : 'abandoned';
    void write({ type: 'putSosSession', session: { ...identity, stepsCompleted, outcome, urgeEased: null } });
  }

  const recordStart = useEffectEvent(() => recordProgress(0));
  useEffect(() => recordStart(), []);

  return recordProgress;
}
