import { foldText } from '@/domain/journal/journal-search';
import { PRESET_TRIGGERS } from '@/domain/journal/triggers';
import type { Plan } from '@/store/records/record-types';

import type { DayPeriod } from './hardest-hours';

export const MAX_PLAN_TEXT_CHARACTERS = 200;

export const PLAN_TRIGGERS = [...PRESET_TRIGGERS, 'waking', 'afternoon', 'evening', 'home_alone'] as const;

export const PLAN_ACTIONS = [
  'wudu',
  'leaveRoom',
  'pray',
  'walk',
  'phoneAway',
  'breathe',
  'message',
  'company',
  'chore',
] as const;

export type PlanTrigger = (typeof PLAN_TRIGGERS)[number];
export type PlanAction = (typeof PLAN_ACTIONS)[number];

/** Stored as displayed, whether chosen from a list or typed. */
export type PlanText = Pick<Plan, 'trigger' | 'action'>;

export const DEFAULT_ACTION_BY_TRIGGER: Record<PlanTrigger, PlanAction> = {
  late_night: 'phoneAway',
  boredom: 'chore',
  stress: 'breathe',
  loneliness: 'message',
  scrolling: 'phoneAway',
  tiredness: 'phoneAway',
  sadness: 'message',
  anger: 'wudu',
  waking: 'leaveRoom',
  afternoon: 'walk',
  evening: 'message',
  home_alone: 'company',
};

export const TRIGGER_BY_DAY_PERIOD: Record<DayPeriod, PlanTrigger> = {
  morning: 'waking',
  afternoon: 'afternoon',
  evening: 'evening',
  night: 'late_night',
};

const LEADING_CONJUNCTIONS = { trigger: /^(if|when)([ ,:]+|$)/i, action: /^then([ ,:]+|$)/i };

/** Collapses whitespace and drops a leading "if" or "then", which the interface adds itself. */
export function normalizePlanField(fieldName: keyof PlanText, text: string): string {
  return text.replace(/\s+/g, ' ').trim().replace(LEADING_CONJUNCTIONS[fieldName], '');
}

export function findPlanByTrigger(plans: readonly Plan[], trigger: string): Plan | undefined {
  return plans.find((plan) => foldText(plan.trigger) === foldText(trigger));
}
