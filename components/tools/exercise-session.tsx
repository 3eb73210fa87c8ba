import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';

import type { ExerciseResult, Tool } from '@/domain/exercises';
import { useWrite } from '@/hooks/use-write';
import { playHaptic } from '@/services/haptics';

import { BoxPlayer } from './box-player';
import { DistancePlayer } from './distance-player';
import { ExerciseSummary } from './exercise-summary';
import { GroundingPlayer } from './grounding-player';
import { SurfPlayer } from './surf-player';

const PLAYERS = { box: BoxPlayer, surf: SurfPlayer, grounding: GroundingPlayer, distance: DistancePlayer };

/** Runs the player of `tool` and logs a ToolSession when it completes. */
export function ExerciseSession({ tool }: { tool: Tool }): ReactElement {
  const { write, errorMessage } = useWrite();
  const [result, setResult] = useState<ExerciseResult>();
  const Player = PLAYERS[tool];

  function completeExercise(exerciseResult: ExerciseResult): void {
    const { durationSec, intensityBefore = null, intensityAfter = null } = exerciseResult;
    playHaptic('success');
    setResult(exerciseResult);
    void write({
      type: 'putToolSession',
      session: {
        id: randomUUID(),
        tool,
        at: new Date().toISOString(),
        durationSec,
        intensityBefore,
        intensityAfter,
      },
    });
  }

  if (result === undefined) return <Player onComplete={completeExercise} />;
  return (
    <ExerciseSummary
      tool={tool}
      result={result}
      errorMessage={errorMessage}
      onRepeat={() => setResult(undefined)}
    />
  );
}
