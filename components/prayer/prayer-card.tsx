import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Toggle } from '@/components/ui/toggle';
import { Touchable } from '@/components/ui/touchable';
import { sizes, space } from '@/constants/theme';
import type { ReminderSetting } from '@/domain/prayer-settings';
import type { PrayerOccurrence } from '@/domain/prayer-times';
import { useIsCompactScreen } from '@/hooks/use-is-compact-screen';
import { usePrayerFormat } from '@/hooks/use-prayer-format';
import { usePrayerSettingsActions } from '@/hooks/use-prayer-settings';

import { describeReminder } from './describe-settings';
import { EstimateLabel } from './estimate-label';
import { PRAYER_ICONS } from './prayer-icons';
import { ReminderSheet } from './reminder-sheet';

interface PrayerCardProps {
  occurrence: PrayerOccurrence;
  timeZone: string;
  reminder: ReminderSetting;
  isNext: boolean;
}

export function PrayerCard({ occurrence, timeZone, reminder, isNext }: PrayerCardProps): ReactElement {
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  const { formatTime, describePrayer } = usePrayerFormat(timeZone);
  const { changeReminder } = usePrayerSettingsActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const prayerName = t(`prayer.names.${occurrence.prayer}`);
  const reminderLabel = t('prayer.reminder.label', { prayer: prayerName });
  const reminderText = describeReminder(reminder, t);

  return (
    <Card isHighlighted={isNext} style={styles.card}>
      <Touchable
        label={`${describePrayer(occurrence)}, ${reminderText}`}
        accessibilityHint={t('prayer.reminder.hint')}
        onPress={() => setIsSheetOpen(true)}
        style={styles.details}
      >
        {!isCompact && (
          <IconTile icon={PRAYER_ICONS[occurrence.prayer]} tone={isNext ? 'accent' : 'primary'} />
        )}
        <Row flex={1} justify="space-between" wrap style={styles.texts}>
          <Column style={styles.name}>
            <AppText variant="heading">{prayerName}</AppText>
            <AppText variant="caption" color="textSecondary">
              {reminderText}
            </AppText>
          </Column>
          <Column align="flex-end">
            <AppText variant="heading">{formatTime(occurrence.startAt)}</AppText>
            {occurrence.isEstimated && <EstimateLabel />}
          </Column>
        </Row>
      </Touchable>
      <Toggle
        label={reminderLabel}
        value={reminder.enabled}
        onChange={(enabled) => changeReminder({ ...reminder, enabled })}
      />
      <ReminderSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={reminderLabel}
        setting={reminder}
        onChange={changeReminder}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  details: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  texts: { columnGap: space.xs },
  name: { flexShrink: 1 },
});
