import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SourceQuote } from '@/components/library/source-quote';
import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import type { Lesson } from '@/domain/programme/lesson';
import { useMadhhab } from '@/hooks/use-madhhab';

export function LessonReflection({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const madhhab = useMadhhab();
  return (
    <Column gap="xl" justify="center" style={{ flexGrow: 1 }}>
      <SourceQuote sourceId={lesson.sourceIds[madhhab]} />
      <Card>
        <AppText role="heading" variant="smallLabel" color="accent" isCentered>
          {t('programme.lessons.reflect')}
        </AppText>
        <AppText variant="lead" isCentered>
          {lesson.reflection}
        </AppText>
      </Card>
    </Column>
  );
}
