import { addLocalDays, type LocalDate } from '@/domain/local-date';
import type { CheckIn } from '@/store/records/record-types';

import { foldText } from './journal-search';

/** A check-in stores a preset as its key, and a custom trigger as typed. */
export const PRESET_TRIGGERS = [
  'late_night',
  'boredom',
  'stress',
  'loneliness',
  'scrolling',
  'tiredness',
  'sadness',
  'anger',
] as const;

export type PresetTrigger = (typeof PRESET_TRIGGERS)[number];

export const MAX_TRIGGER_CHARACTERS = 30;
export const MAX_TRIGGER_COUNT = 50;

const SUGGESTION_WINDOW_DAYS = 56;
const MAX_SUGGESTION_COUNT = 8;

export function isPresetTrigger(trigger: string): trigger is PresetTrigger {
  return PRESET_TRIGGERS.some((preset) => preset === trigger);
}

/** Lists the presets, then the most recently used custom triggers. `checkIns` is oldest first. */
export function listSuggestedTriggers(checkIns: readonly CheckIn[], today: LocalDate): string[] {
  const firstDate = addLocalDays(today, -SUGGESTION_WINDOW_DAYS);
  const customTriggers = checkIns
    .filter(({ localDate }) => localDate >= firstDate)
    .reverse()
    .flatMap(({ triggers }) => triggers.filter((trigger) => !isPresetTrigger(trigger)));
  return [...PRESET_TRIGGERS, ...[...new Set(customTriggers)].slice(0, MAX_SUGGESTION_COUNT)];
}

/** Returns the known trigger whose label `text` spells, or else `text` with its whitespace collapsed. */
export function resolveTrigger(
  text: string,
  knownTriggers: readonly string[],
  getLabel: (trigger: string) => string,
): string {
  const typedTrigger = text.replace(/\s+/g, ' ').trim();
  return (
    knownTriggers.find((trigger) => foldText(getLabel(trigger)) === foldText(typedTrigger)) ?? typedTrigger
  );
}
