import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { radii, space } from '@/constants/theme';
import { useAppSelector } from '@/hooks/use-store';
import { useCheckIn } from '@/hooks/use-synced-records';
import { createStyles } from '@/hooks/use-theme';
import { useToday } from '@/hooks/use-today';
import { selectHasCheckInDraft } from '@/store/journal/check-in-draft';

export function CheckInRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useToday();
  const storedStatus = useCheckIn(today) ? 'saved' : 'empty';
  const status = useAppSelector((state) => selectHasCheckInDraft(state, today)) ? 'draft' : storedStatus;

  return (
    <ListRow
      icon={status === 'saved' ? 'check-circle' : 'pencil-outline'}
      tone="success"
      title={t('journal.checkIn.title')}
      subtitle={t(`journal.status.${status}.subtitle`)}
      trailing={
        status === 'saved' ? undefined : (
          <View style={styles.pill}>
            <AppText variant="smallLabel" color="onPrimary" maxFontSizeMultiplier={1.3}>
              {t(`journal.status.${status}.action`)}
            </AppText>
          </View>
        )
      }
      onPress={() => navigation.navigate('CheckIn')}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  pill: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
