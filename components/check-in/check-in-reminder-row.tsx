import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DailyReminderRow } from '@/components/settings/daily-reminder-row';

export function CheckInReminderRow(): ReactElement {
  const { t } = useTranslation();
  return (
    <DailyReminderRow
      profileField="checkInReminderTime"
      defaultTime="21:00"
      icon="bell-check-outline"
      tone="success"
      title={t('journal.reminder.title')}
      message={t('journal.reminder.message')}
      disabledSubtitle={t('journal.reminder.off')}
    />
  );
}
