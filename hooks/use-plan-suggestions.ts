import { useTranslation } from 'react-i18next';

import { isPresetTrigger } from '@/domain/journal/triggers';
import { getDayPeriod } from '@/domain/programme/hardest-hours';
import type { Pattern } from '@/domain/programme/patterns';
import {
  DEFAULT_ACTION_BY_TRIGGER,
  type PlanText,
  type PlanTrigger,
  TRIGGER_BY_DAY_PERIOD,
} from '@/domain/programme/plans';

import { usePatternFormat } from './use-pattern-format';

interface PlanSuggestions {
  /** `trigger` is a check-in's trigger: a preset key or custom text. */
  suggestPlanForTrigger: (trigger: string) => PlanText;
  /** Returns null for a pattern that is not significant, and for a trend, which names no situation. */
  suggestPlanForPattern: (pattern: Pattern) => PlanText | null;
}

export function usePlanSuggestions(): PlanSuggestions {
  const { t } = useTranslation();
  const { formatWeekdays } = usePatternFormat();

  function buildPresetPlan(trigger: PlanTrigger): PlanText {
    return {
      trigger: t(`programme.plans.triggers.${trigger}`),
      action: t(`programme.plans.actions.${DEFAULT_ACTION_BY_TRIGGER[trigger]}`),
    };
  }

  function suggestPlanForTrigger(trigger: string): PlanText {
    if (isPresetTrigger(trigger)) return buildPresetPlan(trigger);
    return {
      trigger: t('programme.plans.customTrigger', { trigger }),
      action: t('programme.plans.actions.wudu'),
    };
  }

  function suggestPlanForPattern(pattern: Pattern): PlanText | null {
    if (!pattern.isSignificant || pattern.kind === 'trend') return null;
    if (pattern.kind === 'hours') return buildPresetPlan(TRIGGER_BY_DAY_PERIOD[getDayPeriod(pattern)]);
    if (pattern.kind === 'triggers') return suggestPlanForTrigger(pattern.trigger);
    return {
      trigger: t('programme.plans.weekdayTrigger', { weekdays: formatWeekdays(pattern.bins) }),
      action: t('programme.plans.actions.company'),
    };
  }

  return { suggestPlanForTrigger, suggestPlanForPattern };
}
