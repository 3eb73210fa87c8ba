import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionNotice } from '@/components/prayer/notification-permission-notice';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { ErrorNotice } from '@/components/ui/error-notice';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow, type ListRowProps } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { ToggleRow } from '@/components/ui/toggle-row';
import { getInstantAt, getLocalTime, type LocalTime } from '@/domain/local-date';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useProfile } from '@/hooks/use-profile';
import { useTimeZone } from '@/hooks/use-time-zone';
import { useToday } from '@/hooks/use-today';
import { useWrite } from '@/hooks/use-write';

interface DailyReminderRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'title'> {
  profileField: 'checkInReminderTime' | 'hardestHourReminderTime';
  /** Saved when the reminder is turned on. */
  defaultTime: LocalTime;
  message: string;
  disabledSubtitle: string;
}

export function DailyReminderRow({
  profileField,
  defaultTime,
  message,
  disabledSubtitle,
  ...rowProps
}: DailyReminderRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const today = useToday();
  const timeZone = useTimeZone();
  const { write, errorMessage } = useWrite();
  const { requestPermission } = useNotificationPermission();
  const [isOpen, setIsOpen] = useState(false);
  const reminderTime = useProfile()?.[profileField];
  const reminderAt = reminderTime ? getInstantAt(today, reminderTime, timeZone) : null;

  function saveTime(time: LocalTime | null): Promise<boolean> {
    return write({ type: 'updateProfile', changes: { [profileField]: time } });
  }

  async function setEnabled(isEnabled: boolean): Promise<void> {
    const isSaved = await saveTime(isEnabled ? defaultTime : null);
    if (isSaved && isEnabled) await requestPermission();
  }

  return (
    <>
      <ListRow
        {...rowProps}
        subtitle={
          reminderAt
            ? t('journal.reminder.daily', { time: formatDate(reminderAt, 'time') })
            : disabledSubtitle
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={rowProps.title} message={message}>
        <ListGroup>
          <ToggleRow title={t('journal.reminder.toggle')} value={reminderAt !== null} onChange={setEnabled} />
        </ListGroup>
        {reminderAt && (
          <>
            <DateField
              label={t('journal.reminder.time')}
              mode="time"
              value={reminderAt}
              onChange={(instant) => void saveTime(getLocalTime(instant, timeZone))}
            />
            <NotificationPermissionNotice />
          </>
        )}
        <ErrorNotice message={errorMessage} />
        <Button label={t('common.done')} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
