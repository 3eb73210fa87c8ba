import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { radii, sizes, space } from '@/constants/theme';
import type { PrayerSettings } from '@/domain/prayer-settings';
import { useNextPrayer } from '@/hooks/use-next-prayer';
import { usePrayerFormat } from '@/hooks/use-prayer-format';
import { createStyles } from '@/hooks/use-theme';

export function NextPrayerSummary({ settings }: { settings: PrayerSettings }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nextPrayer, now } = useNextPrayer(settings);
  const { formatShortTime, formatCountdown } = usePrayerFormat(settings.tz);

  return (
    <Column accessible align="center">
      <AppText color="textSecondary" isCentered>
        {t(nextPrayer.isEstimated ? 'prayer.estimatedNextPrayer' : 'prayer.nextPrayer')}
      </AppText>
      <AppText variant="headline" isCentered>
        {t(`prayer.names.${nextPrayer.prayer}`)} {formatShortTime(nextPrayer.startAt)}
      </AppText>
      <Row gap="xs" style={styles.countdown}>
        <Icon name="timer-sand" size={sizes.smallIcon} color="primary" />
        <AppText variant="smallLabel">{formatCountdown(nextPrayer, now)}</AppText>
      </Row>
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  countdown: {
    marginTop: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
