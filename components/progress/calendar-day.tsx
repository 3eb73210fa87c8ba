import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { type ColorName, radii } from '@/constants/theme';
import type { LocalDate } from '@/domain/local-date';
import type { DayStatus } from '@/domain/progress';
import { useDateFormat } from '@/hooks/use-date-format';
import { useTheme } from '@/hooks/use-theme';

const STATUS_COLORS: Record<DayStatus, readonly [text: ColorName, fill: ColorName]> = {
  clean: ['success', 'successSoft'],
  relapse: ['accent', 'accentSoft'],
  untracked: ['textSecondary', 'card'],
};

interface CalendarDayProps {
  localDate: LocalDate;
  status: DayStatus;
  isToday: boolean;
  hasCheckIn: boolean;
}

export function CalendarDay({ localDate, status, isToday, hasCheckIn }: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLocalDate } = useDateFormat();
  const [strongColor, softColor] = STATUS_COLORS[status];
  const [textColor, fillColor] = isToday ? [softColor, strongColor] : [strongColor, softColor];
  const labelParts = [
    isToday ? t('common.today') : formatLocalDate(localDate, 'weekdayDate'),
    status !== 'untracked' && t(`journey.calendar.${status}`),
    hasCheckIn && t('journey.calendar.checkedIn'),
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[
        styles.day,
        {
          backgroundColor: colors[fillColor],
          borderColor: colors[status === 'relapse' ? strongColor : fillColor],
        },
      ]}
    >
      <AppText variant="smallLabel" color={textColor} maxFontSizeMultiplier={1.3}>
        {Number(localDate.slice(-2))}
      </AppText>
      {hasCheckIn && <View style={[styles.dot, { backgroundColor: colors[textColor] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  dot: { position: 'absolute', bottom: 3, width: 4, height: 4, borderRadius: radii.pill },
});
