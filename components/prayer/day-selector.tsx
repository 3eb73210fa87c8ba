import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { getHijriDate } from '@/domain/hijri-date';
import type { LocalDate } from '@/domain/local-date';
import { useDateFormat } from '@/hooks/use-date-format';

interface DaySelectorProps {
  localDate: LocalDate;
  /** Days from today to `localDate`. */
  dayOffset: number;
  onChange: (dayOffset: number) => void;
}

export function DaySelector({ localDate, dayOffset, onChange }: DaySelectorProps): ReactElement {
  const { t } = useTranslation();
  const { formatLocalDate } = useDateFormat();
  const hijriDate = getHijriDate(localDate);
  const monthNames = t('prayer.hijriMonths', { returnObjects: true });

  return (
    <Row>
      <IconButton
        variant="plain"
        icon="chevron-left"
        label={t('prayer.day.previous')}
        onPress={() => onChange(dayOffset - 1)}
      />
      <Column flex={1} accessible>
        <AppText aria-live="polite" variant="heading" isCentered>
          {dayOffset === 0
            ? t('prayer.day.today', { date: formatLocalDate(localDate, 'shortDate') })
            : formatLocalDate(localDate, 'weekdayDate')}
        </AppText>
        {hijriDate && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('prayer.hijriDate', { ...hijriDate, month: monthNames[hijriDate.month - 1] ?? '' })}
          </AppText>
        )}
      </Column>
      <IconButton
        variant="plain"
        icon="chevron-right"
        label={t('prayer.day.next')}
        onPress={() => onChange(dayOffset + 1)}
      />
    </Row>
  );
}
