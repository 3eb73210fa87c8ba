import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { GradientSurface } from '@/components/ui/gradient-surface';
import { Column, Row } from '@/components/ui/layout';
import { PageTitle } from '@/components/ui/page-title';
import { Star } from '@/components/ui/star';
import { fontFamilies, radii, space } from '@/constants/theme';
import type { LessonPathEntry } from '@/domain/programme/lesson';
import { useTheme } from '@/hooks/use-theme';

import { UNIT_GRADIENTS } from './unit-gradients';

export function LessonArticle({ entry: { lesson, position } }: { entry: LessonPathEntry }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Column gap="xl">
      <GradientSurface gradient={UNIT_GRADIENTS[lesson.unit]} hasPattern style={styles.cover}>
        <AppText variant="smallLabel" color="accent">
          {t('programme.lessons.position', { position })}
        </AppText>
        <PageTitle title={lesson.title} subtitle={lesson.summary} />
      </GradientSurface>
      <AppText variant="lead" style={styles.introduction}>
        {lesson.introduction}
      </AppText>
      {lesson.sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="md">
          <AppText role="heading" variant="subtitle" color="primary">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} variant="lead">
              {paragraph}
            </AppText>
          ))}
        </Column>
      ))}
      <Card tone="accent" style={styles.keyIdea}>
        <Row gap="sm">
          <Star size={14} fill={colors.accent} />
          <AppText variant="smallLabel" color="accent">
            {t('programme.lessons.keyIdea')}
          </AppText>
        </Row>
        <AppText variant="subtitle">{lesson.keyIdea}</AppText>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { gap: space.xxl, padding: space.gutter, borderRadius: radii.feature },
  introduction: { fontFamily: fontFamilies.semiBold },
  keyIdea: { gap: space.sm, padding: space.gutter, borderRadius: radii.feature },
});
