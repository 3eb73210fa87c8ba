import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LessonProgress } from '@/components/lessons/lesson-progress';
import { LessonUnitSection } from '@/components/lessons/lesson-unit-section';
import { AppText } from '@/components/ui/app-text';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { radii, space } from '@/constants/theme';
import { LESSON_UNITS } from '@/domain/programme/lesson';

export function LessonsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen gap="xl" header={<ScreenHeader title={t('programme.lessons.title')} />}>
      <GradientSurface hasPattern style={styles.summary}>
        <AppText variant="title">{t('programme.lessons.heading')}</AppText>
        <AppText color="textSecondary">{t('programme.lessons.description')}</AppText>
        <LessonProgress />
      </GradientSurface>
      {LESSON_UNITS.map((unit) => (
        <LessonUnitSection key={unit} unit={unit} />
      ))}
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('programme.lessons.disclaimer')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: space.md, padding: space.gutter, borderRadius: radii.feature },
});
