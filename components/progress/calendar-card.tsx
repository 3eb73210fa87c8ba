import { useCalendars } from 'expo-localization';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Legend } from '@/components/charts/legend';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { space } from '@/constants/theme';
import { getMonthStart, listMonthWeeks } from '@/domain/month-grid';
import { getDayStatus } from '@/domain/progress';
import { useDateFormat } from '@/hooks/use-date-format';
import { useCheckIns } from '@/hooks/use-synced-records';
import { useTrackedPeriod } from '@/hooks/use-tracked-period';

import { CalendarDay } from './calendar-day';

/** expo-localization numbers weekdays from 1 for Sunday. */
const MONDAY = 2;

export function CalendarCard(): ReactElement {
  const { t } = useTranslation();
  const { formatLocalDate } = useDateFormat();
  const [{ firstWeekday }] = useCalendars();
  const period = useTrackedPeriod();
  const checkIns = useCheckIns();
  const checkInDates = useMemo(() => new Set(checkIns.map(({ localDate }) => localDate)), [checkIns]);
  const [monthOffset, setMonthOffset] = useState(0);
  const monthStart = getMonthStart(period.today, monthOffset);
  const weeks = listMonthWeeks(monthStart, (firstWeekday ?? MONDAY) - 1);

  return (
    <Card>
      <Row style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="heading" style={styles.flexible}>
          {formatLocalDate(monthStart, 'monthYear')}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-left"
          label={t('journey.calendar.previous')}
          disabled={monthStart <= period.firstDate}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <IconButton
          variant="plain"
          icon="chevron-right"
          label={t('journey.calendar.next')}
          disabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </Row>
      <Column gap="xs">
        <Row aria-hidden gap="xs">
          {weeks[0]?.map((localDate) => (
            <AppText
              key={localDate}
              variant="caption"
              color="textSecondary"
              isCentered
              maxFontSizeMultiplier={1.3}
              style={styles.flexible}
            >
              {formatLocalDate(localDate, 'weekdayInitial')}
            </AppText>
          ))}
        </Row>
        {weeks.map((week) => (
          <Row key={week[0]} gap="xs">
            {week.map((localDate) => (
              <Column key={localDate} flex={1}>
                {getMonthStart(localDate) === monthStart && (
                  <CalendarDay
                    localDate={localDate}
                    status={getDayStatus(period, localDate)}
                    isToday={localDate === period.today}
                    hasCheckIn={checkInDates.has(localDate)}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
      <Legend
        items={[
          { label: t('journey.calendar.clean'), icon: 'square-rounded', color: 'success' },
          { label: t('journey.calendar.relapse'), icon: 'square-rounded-outline', color: 'accent' },
          { label: t('journey.calendar.checkedIn'), icon: 'circle-medium', color: 'success' },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -space.sm, marginEnd: -space.sm },
  flexible: { flex: 1 },
});
