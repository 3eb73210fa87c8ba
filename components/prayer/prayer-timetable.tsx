import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { addLocalDays, getLocalDate } from '@/domain/local-date';
import { getReminderSetting, listRemindedPrayers } from '@/domain/notification-plan';
import type { PrayerSettings } from '@/domain/prayer-settings';
import { listPrayers } from '@/domain/prayer-times';
import { useNextPrayer } from '@/hooks/use-next-prayer';
import { useReminderSettings } from '@/hooks/use-synced-records';

import { DaySelector } from './day-selector';
import { describeMethod } from './describe-settings';
import { NotificationPermissionNotice } from './notification-permission-notice';
import { PrayerCard } from './prayer-card';
import { ReminderPauseNotice } from './reminder-pause-notice';

export function PrayerTimetable({ settings }: { settings: PrayerSettings }): ReactElement {
  const { t } = useTranslation();
  const { nextPrayer, now } = useNextPrayer(settings);
  const reminderSettings = useReminderSettings();
  const [dayOffset, setDayOffset] = useState(0);
  const today = getLocalDate(now, settings.tz);
  const localDate = addLocalDays(today, dayOffset);
  const prayers = useMemo(() => listPrayers(localDate, settings), [localDate, settings]);
  const hasReminder = listRemindedPrayers(reminderSettings).length > 0;

  return (
    <Column gap="sm">
      {hasReminder && <NotificationPermissionNotice />}
      {hasReminder && <ReminderPauseNotice today={today} />}
      <DaySelector localDate={localDate} dayOffset={dayOffset} onChange={setDayOffset} />
      {prayers.map((occurrence) => (
        <PrayerCard
          key={occurrence.prayer}
          occurrence={occurrence}
          timeZone={settings.tz}
          reminder={getReminderSetting(reminderSettings, occurrence.prayer)}
          isNext={localDate === nextPrayer.localDate && occurrence.prayer === nextPrayer.prayer}
        />
      ))}
      <AppText variant="caption" color="textSecondary" isCentered>
        {describeMethod(settings, t)}
      </AppText>
      {dayOffset !== 0 && (
        <Button variant="text" label={t('prayer.day.backToToday')} onPress={() => setDayOffset(0)} />
      )}
      {prayers.some(({ isEstimated }) => isEstimated) && <Notice message={t('prayer.estimateNote')} />}
    </Column>
  );
}
