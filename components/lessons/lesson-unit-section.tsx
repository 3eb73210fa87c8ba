import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { LESSON_UNITS, type LessonUnit } from '@/domain/programme/lesson';
import { useLessonPath } from '@/hooks/use-lesson-path';

import { LessonPathRow } from './lesson-path-row';

export function LessonUnitSection({ unit }: { unit: LessonUnit }): ReactElement {
  const { t } = useTranslation();
  const entries = useLessonPath().entries.filter(({ lesson }) => lesson.unit === unit);
  return (
    <Column gap="sm">
      <Column>
        <AppText variant="smallLabel" color="textSecondary">
          {t('programme.lessons.unitPosition', { position: LESSON_UNITS.indexOf(unit) + 1 })}
        </AppText>
        <AppText role="heading" variant="subtitle">
          {t(`programme.lessons.units.${unit}`)}
        </AppText>
      </Column>
      <Column>
        {entries.map((entry, index) => (
          <LessonPathRow
            key={entry.lesson.id}
            entry={entry}
            previousEntry={entries[index - 1]}
            isLast={index === entries.length - 1}
          />
        ))}
      </Column>
    </Column>
  );
}
