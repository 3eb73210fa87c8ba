import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { SectionHeader } from '@/components/ui/section-header';
import { Star } from '@/components/ui/star';
import { Touchable } from '@/components/ui/touchable';
import { brandColors, radii, space } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useLessonPath } from '@/hooks/use-lesson-path';

import { LessonProgress } from './lesson-progress';
import { UNIT_GRADIENTS } from './unit-gradients';

export function NextLessonCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { nextEntry } = useLessonPath();
  const lesson = nextEntry?.lesson;
  const overline = nextEntry
    ? t('programme.lessons.position', { position: nextEntry.position })
    : t('programme.lessons.statuses.completed');
  const title = lesson?.title ?? t('programme.lessons.finished.title');
  const openPath = (): void => navigation.navigate('Lessons');

  return (
    <Column>
      <SectionHeader
        title={t('programme.lessons.title')}
        action={{ label: t('common.seeAll'), onPress: openPath }}
      />
      <Touchable
        label={`${overline}, ${title}`}
        onPress={lesson ? (): void => navigation.navigate('Lesson', { lessonId: lesson.id }) : openPath}
      >
        <GradientSurface gradient={lesson && UNIT_GRADIENTS[lesson.unit]} hasPattern style={styles.card}>
          <Row gap="md">
            <Column flex={1} gap="xs">
              <AppText variant="smallLabel" color="accent">
                {overline}
              </AppText>
              <AppText variant="subtitle">{title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {lesson?.summary ?? t('programme.lessons.finished.message')}
              </AppText>
            </Column>
            {!isLargeText && (
              <Star size={56} fill={brandColors.gold}>
                <Icon name={lesson ? 'arrow-right' : 'check-bold'} color="onPrimary" />
              </Star>
            )}
          </Row>
          <LessonProgress />
        </GradientSurface>
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.lg, borderRadius: radii.feature },
});
