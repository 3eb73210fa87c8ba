import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { PageTitle } from '@/components/ui/page-title';
import { Screen } from '@/components/ui/screen';
import { Star } from '@/components/ui/star';
import { brandColors } from '@/constants/theme';
import type { LessonPathEntry } from '@/domain/programme/lesson';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLessonPath } from '@/hooks/use-lesson-path';

import { LessonProgress } from './lesson-progress';

export function LessonSummary({ entry }: { entry: LessonPathEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nextEntry } = useLessonPath();
  const title = t('programme.lessons.completed', { position: entry.position });
  useAnnouncement(title);

  return (
    <Screen
      background="starryNight"
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <Column gap="lg" align="center" justify="center" style={{ flexGrow: 1 }}>
        <Star size={112} fill={brandColors.gold}>
          <Icon name="check-bold" size={44} color="onPrimary" />
        </Star>
        <PageTitle title={title} subtitle={entry.lesson.keyIdea} isCentered />
      </Column>
      <LessonProgress />
      {nextEntry && (
        <ListGroup>
          <ListRow
            icon="book-open-page-variant-outline"
            title={nextEntry.lesson.title}
            subtitle={t('programme.lessons.next')}
            onPress={() => navigation.navigate('Lesson', { lessonId: nextEntry.lesson.id })}
          />
        </ListGroup>
      )}
    </Screen>
  );
}
