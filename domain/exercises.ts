import type { BreathPattern } from './breathing';

export const TOOLS = ['box', 'surf', 'grounding', 'distance'] as const;

export type Tool = (typeof TOOLS)[number];

export const MAX_URGE_INTENSITY = 10;

export interface ExerciseResult {
  durationSec: number;
  intensityBefore?: number;
  intensityAfter?: number;
}

export const BOX_BREATH: BreathPattern = [
  { action: 'inhale', seconds: 4, expansionRange: [0, 1] },
  { action: 'hold', seconds: 4, expansionRange: [1, 1] },
  { action: 'exhale', seconds: 4, expansionRange: [1, 0] },
  { action: 'hold', seconds: 4, expansionRange: [0, 0] },
];
export const BOX_CYCLE_SECONDS = 16;
export const BOX_DURATION_SECONDS = 8 * BOX_CYCLE_SECONDS;

export const SURF_DURATION_SECONDS = 240;
const SURF_PEAK_PROGRESS = 0.4;

/** Returns the wave's height, from 0 to 1: it rises to one peak and then falls more slowly. */
export function computeWaveHeight(elapsedSeconds: number): number {
  'worklet';
  const progress = Math.min(1, elapsedSeconds / SURF_DURATION_SECONDS);
  const slope =
    progress < SURF_PEAK_PROGRESS ? progress / SURF_PEAK_PROGRESS : (1 - progress) / (1 - SURF_PEAK_PROGRESS);
  return (1 - Math.cos(Math.PI * slope)) / 2;
}

export const DRIFT_DURATION_SECONDS = 45;

const GROUNDING_SENSES = [
  { sense: 'sight', itemCount: 5 },
  { sense: 'touch', itemCount: 4 },
  { sense: 'hearing', itemCount: 3 },
  { sense: 'smell', itemCount: 2 },
  { sense: 'taste', itemCount: 1 },
] as const;

export type GroundingStep = (typeof GROUNDING_SENSES)[number] & { foundCount: number };

/** Returns the current sense after `totalFoundCount` taps, or null once every sense is complete. */
export function findGroundingStep(totalFoundCount: number): GroundingStep | null {
  let foundCount = totalFoundCount;
  for (const step of GROUNDING_SENSES) {
    if (foundCount < step.itemCount) return { ...step, foundCount };
    foundCount -= step.itemCount;
  }
  return null;
}

/** Turns a typed sentence into a clause that can follow "the thought that". */
export function convertToClause(thought: string): string {
  const sentence = thought
    .replace(/\s+/g, ' ')
    .replace(/[ .!?…]+$/, '')
    .trim();
  // Only common opening words are lowercased, because any other could be a name.
  return sentence
    .replace(/^(A|An|The|It|This|That|There|My|No|Nobody|Nothing|One|Just|Everyone|What|If|You)\b/, (word) =>
      word.toLowerCase(),
    )
    .replace(/^i\b/, 'I');
}
