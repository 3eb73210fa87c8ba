import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NextPrayerRow } from '@/components/prayer/next-prayer-row';
import { NextPrayerSummary } from '@/components/prayer/next-prayer-summary';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { Star } from '@/components/ui/star';
import { brandColors } from '@/constants/theme';
import { usePrayerSettings } from '@/hooks/use-prayer-settings';
import { useProfile } from '@/hooks/use-profile';

import { ReviewStep } from './review-step';

export function ReviewPrayerStep(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = usePrayerSettings();
  const isWoman = useProfile()?.sex === 'woman';
  return (
    <ReviewStep name="prayer" onSubmit={() => navigation.goBack()}>
      <Column gap="lg" justify="center" style={{ flexGrow: 1 }}>
        <Column align="center">
          <Star size={88} fill={brandColors.gold}>
            <Icon name="mosque-outline" size={36} color="onPrimary" />
          </Star>
        </Column>
        {settings ? (
          <NextPrayerSummary settings={settings} />
        ) : (
          <ListGroup>
            <NextPrayerRow />
          </ListGroup>
        )}
        {isWoman && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('relapse.review.prayer.excused')}
          </AppText>
        )}
      </Column>
    </ReviewStep>
  );
}
