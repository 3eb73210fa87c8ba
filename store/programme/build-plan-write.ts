import { randomUUID } from 'expo-crypto';

import { normalizePlanField, type PlanText } from '@/domain/programme/plans';

import type { Write } from '../outbox/operation';
import type { Plan } from '../records/record-types';

/** Builds the write that creates a plan, or that replaces the text of `existingPlan`. */
export function buildPlanWrite({ trigger, action }: PlanText, existingPlan?: Plan): Write {
  return {
    type: 'putPlan',
    plan: {
      id: existingPlan?.id ?? randomUUID(),
      createdAt: existingPlan?.createdAt ?? new Date().toISOString(),
      trigger: normalizePlanField('trigger', trigger),
      action: normalizePlanField('action', action),
    },
  };
}
