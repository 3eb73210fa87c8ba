export type BreathAction = 'inhale' | 'hold' | 'exhale';

export interface BreathPhase {
  action: BreathAction;
  seconds: number;
  /** Lung expansion, from 0 to 1, at the start and at the end of the phase. */
  expansionRange: readonly [number, number];
}

export type BreathPattern = readonly [BreathPhase, ...BreathPhase[]];

export const CALMING_BREATH: BreathPattern = [
  { action: 'inhale', seconds: 4, expansionRange: [0, 1] },
  { action: 'exhale', seconds: 6, expansionRange: [1, 0] },
];

export interface BreathState {
  phaseIndex: number;
  action: BreathAction;
  remainingSeconds: number;
  expansion: number;
}

/** Returns the state of a repeating `pattern` after `elapsedSeconds`. */
export function computeBreathState(pattern: BreathPattern, elapsedSeconds: number): BreathState {
  'worklet';
  let phaseSeconds = elapsedSeconds % pattern.reduce((total, { seconds }) => total + seconds, 0);
  let phaseIndex = 0;
  let phase = pattern[0];
  while (phaseSeconds >= phase.seconds) {
    phaseSeconds -= phase.seconds;
    phaseIndex += 1;
    phase = pattern[phaseIndex] ?? pattern[0];
  }
  const [startExpansion, endExpansion] = phase.expansionRange;
  const easedProgress = (1 - Math.cos((Math.PI * phaseSeconds) / phase.seconds)) / 2;
  return {
    phaseIndex,
    action: phase.action,
    remainingSeconds: Math.ceil(phase.seconds - phaseSeconds),
    expansion: startExpansion + (endExpansion - startExpansion) * easedProgress,
  };
}
