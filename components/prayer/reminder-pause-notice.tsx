import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { LocalDate } from '@/domain/local-date';
import { useReminderPause } from '@/hooks/use-reminder-pause';

export function ReminderPauseNotice({ today }: { today: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const { reason, includesNextDate, setIncludesNextDate } = useReminderPause(today);
  if (reason === null) return null;

  const resumeAction = {
    label: t('prayer.reminder.resume'),
    onPress: (): unknown => setIncludesNextDate(false),
  };
  return (
    <Notice
      icon="bell-sleep-outline"
      message={t(includesNextDate ? 'prayer.reminder.pausedTwoDays' : 'prayer.reminder.paused')}
      action={reason === 'extended' ? resumeAction : undefined}
    />
  );
}
