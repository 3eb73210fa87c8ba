import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { countDaysBetween, getLocalDate } from '@/domain/local-date';
import { useDateFormat } from '@/hooks/use-date-format';
import { useTimeZone } from '@/hooks/use-time-zone';
import { useToday } from '@/hooks/use-today';

const RECENT_DAY_KEYS = ['common.today', 'common.yesterday'] as const;

export function ChatTimestamp({ createdAt }: { createdAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const timeZone = useTimeZone();
  const today = useToday();
  const dayKey = RECENT_DAY_KEYS[countDaysBetween(getLocalDate(new Date(createdAt), timeZone), today)];
  return (
    <AppText variant="caption" color="textSecondary" isCentered>
      {t('companion.timestamp', {
        day: dayKey ? t(dayKey) : formatDate(createdAt, 'mediumDate'),
        time: formatDate(createdAt, 'time'),
      })}
    </AppText>
  );
}
