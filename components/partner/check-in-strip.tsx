import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PartnerCheckIn } from '@/api/endpoints.generated';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { getMoodAppearance } from '@/constants/moods';
import { radii, space } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';
import { useTheme } from '@/hooks/use-theme';

const ROW_NAMES = ['mood', 'urge', 'prayers'] as const;

export const STRIP_COLUMN_COUNT = 7;

/** Seven columns leave no room for larger text; each column has a full accessible label instead. */
function Cell({ text, isLabel = false }: { text: string | number | null; isLabel?: boolean }): ReactElement {
  return (
    <View style={styles.cell}>
      <AppText
        variant={isLabel ? 'micro' : 'smallLabel'}
        color={isLabel ? 'textSecondary' : 'text'}
        maxFontSizeMultiplier={1.3}
      >
        {text}
      </AppText>
    </View>
  );
}

function CheckInColumn({ checkIn }: { checkIn: PartnerCheckIn }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLocalDate } = useDateFormat();
  const { localDate, mood, urge, prayersKept } = checkIn;
  const { icon, tone } = getMoodAppearance(mood);
  const values = { date: formatLocalDate(localDate, 'weekdayDate'), mood, urge };
  const summary =
    prayersKept === null
      ? t('partner.checkIns.summary', values)
      : t('partner.checkIns.summaryWithPrayers', { ...values, prayersKept });

  return (
    <Column flex={1} accessible role="img" aria-label={summary}>
      <Cell text={Number(localDate.slice(-2))} isLabel />
      <View style={{ borderRadius: radii.tile, backgroundColor: colors.surface }}>
        <View style={styles.cell}>
          <Icon name={icon} color={tone} />
        </View>
        <Cell text={urge} />
        <Cell text={prayersKept} />
      </View>
    </Column>
  );
}

/** `checkIns` is oldest first and has at most STRIP_COLUMN_COUNT entries. */
export function CheckInStrip({ checkIns }: { checkIns: readonly PartnerCheckIn[] }): ReactElement | null {
  const { t } = useTranslation();
  const { formatLocalDate } = useDateFormat();
  const dates = checkIns.map(({ localDate }) => formatLocalDate(localDate, 'shortDate'));
  const [start, end] = [dates[0], dates.at(-1)];
  if (start === undefined || end === undefined) return null;

  return (
    <View>
      <AppText variant="smallLabel">
        {dates.length === 1 ? start : t('partner.period', { start, end })}
      </AppText>
      <Row gap="xs" align="flex-end">
        <Column aria-hidden align="flex-start" style={styles.rowNames}>
          {ROW_NAMES.map((name) => (
            <Cell key={name} text={t(`partner.checkIns.${name}`)} isLabel />
          ))}
        </Column>
        {Array.from({ length: STRIP_COLUMN_COUNT }, (_, index) => {
          const checkIn = checkIns[index];
          return checkIn ? <CheckInColumn key={index} checkIn={checkIn} /> : <Column key={index} flex={1} />;
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { height: 30, alignItems: 'center', justifyContent: 'center' },
  rowNames: { paddingEnd: space.xs },
});
