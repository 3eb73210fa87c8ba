import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { isPresetTrigger } from '@/domain/journal/triggers';

export function useTriggerLabel(): (trigger: string) => string {
  const { t } = useTranslation();
  return useCallback(
    (trigger) => (isPresetTrigger(trigger) ? t(`journal.triggers.${trigger}`) : trigger),
    [t],
  );
}
