import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { radii, sizes, space } from '@/constants/theme';
import { computeStreakDays } from '@/domain/streaks';
import { useDateFormat } from '@/hooks/use-date-format';
import { useNow } from '@/hooks/use-now';
import { useUserSex } from '@/hooks/use-user-sex';

export function PartnerStreakCard({ startAt }: { startAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const sex = useUserSex();
  const now = useNow();

  return (
    <GradientSurface hasPattern style={styles.card}>
      <Row gap="md">
        <Column flex={1}>
          <AppText variant="smallLabel" color="textSecondary">
            {t(`partner.streak.title.${sex}`)}
          </AppText>
          <AppText variant="headline">
            {t('common.days', { count: computeStreakDays(new Date(startAt), now) })}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('partner.streak.since', { date: formatDate(startAt, 'longDate') })}
          </AppText>
        </Column>
        <IconTile icon="account-heart-outline" size={sizes.button} />
      </Row>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({ card: { padding: space.gutter, borderRadius: radii.feature } });
