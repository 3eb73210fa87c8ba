import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyReminderRow } from '@/components/settings/daily-reminder-row';
import { suggestReminderTime } from '@/domain/programme/hardest-hours';
import { usePatterns } from '@/hooks/use-patterns';

export function HardestHourReminderRow(): ReactElement {
  const { t } = useTranslation();
  const patterns = usePatterns();
  return (
    <DailyReminderRow
      profileField="hardestHourReminderTime"
      defaultTime={suggestReminderTime(patterns)}
      icon="bell-outline"
      tone="accent"
      title={t('programme.reminder.title')}
      message={t('programme.reminder.message')}
      disabledSubtitle={t('programme.reminder.off')}
    />
  );
}
